/** The fault switch in front of the stand-in's real routes. */
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { ERROR_CODES, ERRORS } from '#rules';

/** POST a fault here as JSON to switch it over HTTP. */
export const FAULTS_PATH = '/__faults';

function refuse(response, status) {
  const code = ERROR_CODES.find((name) => ERRORS[name].status === status) ?? 'server_error';
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify({ error: { code, message: ERRORS[code].message } }));
}

/**
 * Puts the switch on an HTTP server, and gives the function that sets it. A fault has any of:
 *   delayMs      waits before going on;
 *   offline      cuts the connection before the routes see the request;
 *   refuse       answers with this status, and stores nothing;
 *   dropAnswer   lets the routes store the request, then cuts the connection;
 *   only         hits only requests that start like this, such as 'POST /reports';
 *   skip, times  lets that many such requests pass first, and ends after that many.
 * In the same process it may also be a function from a request to a fault. No fault switches it off.
 */
export function addFaultSwitch(server) {
  let current = {};
  const setFault = (fault = {}) => {
    current = typeof fault === 'function' ? fault : { only: '', skip: 0, times: Infinity, ...fault };
  };

  function faultFor(request) {
    if (typeof current === 'function') return current(request) ?? {};
    if (!`${request.method} ${request.url}`.startsWith(current.only)) return {};
    return current.skip-- > 0 || current.times-- <= 0 ? {} : current;
  }

  const [serve] = server.listeners('request');
  server.removeAllListeners('request');
  server.on('request', async (request, response) => {
    if (request.url === FAULTS_PATH) {
      setFault(await json(request));
      response.writeHead(204).end();
      return;
    }
    const fault = faultFor(request);
    if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    if (fault.offline) {
      request.socket.destroy();
    } else if (fault.refuse) {
      refuse(response, fault.refuse);
    } else {
      if (fault.dropAnswer) response.write = response.end = () => request.socket?.destroy();
      serve.call(server, request, response);
    }
  });
  server.prependListener(
    'upgrade',
    (_request, socket) => current.offline && !current.only && socket.destroy(),
  );

  setFault();
  return setFault;
}
