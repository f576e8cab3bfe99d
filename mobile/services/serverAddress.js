/** Reads a server's address as people type or paste it. */

/**
 * `{ server }`, the bare origin, or `{ error }`. An address with no scheme is HTTPS, and a pasted link into the
 * web app gives the server that it is on.
 */
export function readServerAddress(typed, { allowsHttp }) {
  const text = typed.trim();
  try {
    const { protocol, host, username } = new URL(text.includes('://') ? text : `https://${text}`);
    // A user name in it is most often an email address typed into the wrong field.
    if (!/^https?:$/.test(protocol) || username || /\s/.test(text)) return { error: 'server_invalid' };
    return protocol === 'http:' && !allowsHttp
      ? { error: 'server_not_https' }
      : { server: `${protocol}//${host}` };
  } catch {
    return { error: 'server_invalid' };
  }
}
