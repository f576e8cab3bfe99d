/** What stands between this browser and a report that is safe with no signal. */
import { isTouchBrowser } from './touch';

// An iPad calls itself a Macintosh, and every browser on it is Safari inside.
const APPLE = /iPhone|iPad|Macintosh/;

/** Lists what applies, the gravest first: `plainHttp`, and `install` or `installOnIphone`. */
export function browserAdvice() {
  const canInstall = isTouchBrowser() && !window.matchMedia('(display-mode: standalone)').matches;
  return [
    !window.isSecureContext && 'plainHttp',
    canInstall && (APPLE.test(navigator.userAgent) ? 'installOnIphone' : 'install'),
  ].filter(Boolean);
}
