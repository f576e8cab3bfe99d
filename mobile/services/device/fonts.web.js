/** Asks for the typefaces. A browser draws in a stand-in font until they come, so nothing waits. */
import { fontFiles } from '@/constants/type';

export function loadFonts() {
  for (const [family, file] of Object.entries(fontFiles)) {
    const font = new FontFace(family, `url("${file}")`, { display: 'swap' });
    document.fonts.add(font);
    font.load().catch(() => {});
  }
}
