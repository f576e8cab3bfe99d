/** The server that a new install talks to until the user enters their firm's own. Set at build time. */
export const DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
