/** Live updates. A signed-in socket hears one event, `changed`, which only tells the app to fetch again. */
import { Server } from 'socket.io';

import { can } from '#rules';

import { findMember } from './access/sessions.js';
import { batchesOf } from './database/queries.js';
import { rooms } from './rooms.js';

const HINTS_PER_MESSAGE = 32;

function roomsOf({ sessionId, userId, companyId, role }) {
  return [
    sessionId && rooms.session(sessionId),
    rooms.user(userId),
    companyId && rooms.company(companyId),
    can(role, 'seeMoney') && rooms.managers(companyId),
  ].filter(Boolean);
}

function admitSignedIn(io, { db, clock, logError }) {
  const memberOf = (socket) => findMember({ db, now: clock().toISOString() }, socket.handshake.auth.token);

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

/** Lets processes talk through PostgreSQL. */
async function joinProcesses(io, { pool, logError }) {
  const { createAdapter } = await import('@socket.io/postgres-adapter');
  async function connect() {
    const client = await pool.connect();
    // The adapter never hands back a listening connection that it has lost, which would drain the pool.
    client.once('end', () => client.release(true));
    // A removal may have gone unheard meanwhile, so the sockets must sign in again.
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
    return client;
  }
  const ready = [await connect()];
  const connections = {
    query: (...query) => pool.query(...query),
    connect: async () => ready.pop() ?? connect(),
  };
  io.adapter(createAdapter(connections, { errorHandler: logError }));
}

/** With a PostgreSQL `pool`, events reach the sockets of the other processes too. */
export async function openLive(app, { db, pool, logError }) {
  const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 4096 });
  if (pool) await joinProcesses(io, { pool, logError });
  admitSignedIn(io, { db, clock: () => app.services.clock(), logError });
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.of('/').adapter.close();
  });

  // The adapter keeps no order between two messages, so each act travels as one and is carried out locally.
  function everywhere(name, act) {
    io.on(name, act);
    return (...details) => {
      act(...details);
      if (pool) io.serverSideEmit(name, ...details);
    };
  }
  const join = everywhere('join', (room, more) => io.local.in(room).socketsJoin(more));

  const tell = everywhere('hints', (hints) => {
    for (const { to, projectId } of hints) io.local.to(to).emit('changed', projectId ? { projectId } : {});
  });
  const waiting = [];
  function tellWaiting() {
    for (const hints of batchesOf(waiting.splice(0), HINTS_PER_MESSAGE)) tell(hints);
  }

  return {
    /** The hints of writes that shared a commit travel together, since on PostgreSQL each message is a commit too. */
    hint(to, projectId) {
      if (waiting.push({ to, projectId }) === 1) process.nextTick(tellWaiting);
    },

    /** Lets the open sockets of someone who has just joined a company hear of it. */
    admit: (member) => join(rooms.user(member.userId), roomsOf({ ...member, sessionId: null })),

    /** Closes a room's sockets, after a hint from which the app learns what has happened. */
    drop: everywhere('drop', (room) => {
      io.local.to(room).emit('changed', {});
      io.local.in(room).disconnectSockets();
    }),
  };
}
