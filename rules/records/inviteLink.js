/** An invite as a link to the web app. The code follows a #, which keeps it out of every server's log. */
import { LIMITS } from './limits.js';

const INVITE_ADDRESS = new RegExp(`/app/join#([0-9a-z]{${LIMITS.codeLength}})`, 'i');

export const inviteLink = (server, code) => `${server}/app/join#${code}`;

/** The code in a link, whatever a chat app has stuck to its end, or undefined. */
export const codeInInviteLink = (link) => INVITE_ADDRESS.exec(link)?.[1].toUpperCase();
