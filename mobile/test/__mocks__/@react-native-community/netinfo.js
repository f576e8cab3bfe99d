/** The phone's connection, switched by `setConnected`. Like the real one, it tells a new listener at once. */
const listeners = new Set();
let isConnected = true;

export function setConnected(connected) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  fetch: async () => ({ isConnected }),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
