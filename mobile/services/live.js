/** The server's hints that something changed. They carry no data: the app answers them by reading again. */
import { io } from 'socket.io-client';
import { projectOfQuery, readAgain } from './cache/queries';

const PAUSE_MS = 400;
const EVERYTHING = Symbol('everything');

/** Keeps `queryClient` fresh until the returned function is called. */
export function followChanges({ server, token }, queryClient) {
  let changed = new Set();
  let isRefreshing = false;

  // One refresh at a time, so that 200 phones syncing cost this one a few reads, not 200.
  async function refresh(projectId = EVERYTHING) {
    changed.add(projectId);
    if (isRefreshing) return;
    isRefreshing = true;
    while (changed.size > 0) {
      const projects = changed;
      changed = new Set();
      const isTouched = (id) => !id || projects.has(EVERYTHING) || projects.has(id);
      await readAgain(queryClient, (query) => isTouched(projectOfQuery(query)));
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
    isRefreshing = false;
  }

  // WebSocket alone: long polling would need sticky sessions in front of several server processes.
  const socket = io(server, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on('changed', (hint) => refresh(hint?.projectId ?? undefined));
  // Whatever changed while the socket was not listening.
  socket.on('connect', () => refresh());
  socket.on('disconnect', (reason) => {
    if (reason !== 'io server disconnect') return;
    refresh();
    socket.connect();
  });
  return () => socket.disconnect();
}
