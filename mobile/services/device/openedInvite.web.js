/** The code of the invite whose link opened this tab, or null. It lasts through reloads and signing in. */
import { codeInInviteLink } from '#rules';
import { createStore } from '../store';

const KEY = 'invite';
const keep = (code) => (code ? sessionStorage.setItem(KEY, code) : sessionStorage.removeItem(KEY));

export const openedInvite = createStore(sessionStorage.getItem(KEY));
openedInvite.subscribe(keep);

/** Before the navigator reads the address. Someone who is signed in has no sign-up page, and gets their first. */
export function takeInviteFromAddress() {
  const linked = codeInInviteLink(window.location.href);
  if (!linked) return;
  openedInvite.set(linked);
  window.history.replaceState(null, '', '/app/sign-up');
}
