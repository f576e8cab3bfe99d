/** Live updates. A signed-in socket hears one event, `changed`, which only tells the app to fetch again. */
import { Server } from 'socket.io';

import { can } from '#rules';

import { findMember } from './access/sessions.js';

export const rooms = {
  session: (sessionId) => `session:${sessionId}`,
  user: (userId) => `user:${userId}`,
  company: (companyId) => `company:${companyId}`,
  managers: (companyId) => `managers:${companyId}`,
};

function roomsOf({ sessionId, userId, companyId, role }) {
  return [
    sessionId && rooms.session(sessionId),
    rooms.user(userId),
    companyId && rooms.company(companyId),
    can(role, 'seeMoney') && rooms.managers(companyId),
  ].filter(Boolean);
}

function admitSignedIn(io, { db, logError }) {
  const memberOf = (socket) => findMember(db, socket.handshake.auth.token);

  io.use(async (socket, next) => {
    try {
      socket.data.member = await memberOf(socket);
      next(socket.data.member ? undefined : new Error('not_signed_in'));
    } catch (error) {
      logError(error);
      next(new Error('server_error'));
    }
  });

  io.on('connection', async (socket) => {
    const { member } = socket.data;
    socket.join(roomsOf(member));
    // A removal between the check above and the joining would have missed this socket.
    const current = await memberOf(socket).catch(logError);
    if (current?.role !== member.role || current.companyId !== member.companyId) socket.conn.close();
  });
}

/** With a PostgreSQL `pool`, events reach the sockets of the other processes too. */
export async function openLive(app, { db, pool, logError }) {
  const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 4096 });
  if (pool) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    io.adapter(createAdapter(pool, { errorHandler: logError }));
  }
  admitSignedIn(io, { db, logError });
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  });

  return {
    hint: (to, projectId) => io.to(to).emit('changed', projectId ? { projectId } : {}),

    /** Lets the open sockets of someone who has just joined a company hear of it. */
    admit: (member) => io.in(rooms.user(member.userId)).socketsJoin(roomsOf({ ...member, sessionId: null })),

    /** Closes a room's sockets, after a hint from which the app learns what has happened. */
    drop(room) {
      io.to(room).emit('changed', {});
      io.in(room).disconnectSockets();
    },
  };
}
