/** Keeps a client that sends slowly, or has gone quiet, from holding a request open or the server from stopping. */

export const DEADLINES = {
  // Each byte that arrives buys time, so a photo gets through on the weakest signal and a trickle does not.
  graceMs: 60_000,
  bytesPerSecond: 500,
  longestMs: 2 * 3_600_000,
  closingMs: 5000,
};

/** The connection is cut with no answer. A phone tries again after that, and might take a 408 for a refusal. */
function watchBody({ raw, socket }, { graceMs, bytesPerSecond, longestMs }) {
  const [startedAt, bytesBefore] = [performance.now(), socket.bytesRead];
  let timer = setTimeout(judge, graceMs).unref();
  raw.once('end', () => clearTimeout(timer));

  function judge() {
    if (raw.complete || socket.destroyed) return;
    const earnedMs = (1000 * (socket.bytesRead - bytesBefore)) / bytesPerSecond;
    const leftMs = startedAt + Math.min(graceMs + earnedMs, longestMs) - performance.now();
    if (leftMs > 0) timer = setTimeout(judge, Math.min(leftMs, graceMs)).unref();
    else socket.destroy();
  }
}

/** Node's own `closeAllConnections` misses WebSockets, which would wait half a minute for a phone out of range. */
function cutConnectionsOnClose(app, { closingMs }) {
  const sockets = new Set();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    setTimeout(() => sockets.forEach((socket) => socket.destroy()), closingMs).unref();
  });
}

export function keepDeadlines(app, deadlines) {
  app.addHook('onRequest', (request, _reply, done) => {
    const { 'content-length': length, 'transfer-encoding': encoding } = request.headers;
    if (encoding || length > 0) watchBody(request, deadlines);
    done();
  });
  cutConnectionsOnClose(app, deadlines);
}
