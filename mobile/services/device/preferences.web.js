/** Small values that outlive a reload, shared by the browser's tabs. */
export const preferences = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, text) => localStorage.setItem(key, text),
  remove: async (key) => localStorage.removeItem(key),
  onOutsideChange: (listener) => window.addEventListener('storage', listener),
};
