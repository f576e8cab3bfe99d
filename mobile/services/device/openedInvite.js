/** An invite's link opens the web app, since no build can know a firm's own domain. On a phone the code is typed. */
import { createStore } from '../store';

export const openedInvite = createStore(null);
