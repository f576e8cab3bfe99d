/** The web app talks to the server that served it. */
export const DEFAULT_SERVER = window.location.origin;
