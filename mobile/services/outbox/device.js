/** The signed-in user's outbox on this device. The app and its background task share the one that is open. */
import { recordError } from '../crashLog';
import { watchConnection } from '../device/network';
import { openOutboxStore } from '../device/outboxStore';
import { uploadFile } from '../device/upload';
import { epochStore } from '../http';
import { newId } from '../ids';
import { endSession, sessionStore } from '../session';
import { isUnsent } from './items';
import { startOutbox } from './outbox';
import { readDrafts } from './storedDrafts';
import { createTransport } from './transport';

let open = null;

/** A folder's name for one user on one server. */
const ownerOf = ({ server, userId }) =>
  `${userId}@${server.replace(/[^a-z0-9.]/gi, (sign) => `_${sign.charCodeAt(0)}_`)}`;

function closeOutbox() {
  open?.outbox.stop();
  open = null;
}

export function outboxOf({ server, token, userId }) {
  if (open?.token === token) return open.outbox;
  closeOutbox();
  const outbox = startOutbox({
    store: openOutboxStore(ownerOf({ server, userId })),
    transport: createTransport({ server, token, onSignedOut: () => endSession(token), uploadFile }),
    watchConnection,
    newId,
    onError: (error) => recordError(error, 'sync'),
  });
  open = { token, outbox };
  return outbox;
}

/** How much waits for a user who is signed out, and so has no outbox running. */
export async function countUnsent({ server, userId }) {
  const items = await openOutboxStore(ownerOf({ server, userId })).items.all();
  return items.filter(isUnsent).length;
}

export const draftsOf = async ({ server, userId }) =>
  readDrafts(openOutboxStore(ownerOf({ server, userId })), (error) => recordError(error, 'draft'));

epochStore.subscribe((epoch) => open?.outbox.hear(epoch));
sessionStore.subscribe((session) => session?.token !== open?.token && closeOutbox());
