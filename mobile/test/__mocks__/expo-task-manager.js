/** The app's background tasks by name, for a test to run as the system would. */
export const tasks = new Map();
export const defineTask = (name, task) => void tasks.set(name, task);
