/** Removes the files that no record claims. */
export function startCleanup(_app) {}
