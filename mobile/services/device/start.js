/** A phone draws its first screen behind its splash screen, so nothing need wait for it. */
export const whenStarted = async () => {};
