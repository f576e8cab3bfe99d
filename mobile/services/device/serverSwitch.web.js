/** A page may talk only to the server that served it, so changing the server means opening that one's web app. */

/** The browser itself warns of an unencrypted page. */
export const allowsHttp = () => true;

export async function switchServer(server) {
  window.location.assign(`${server}/app/`);
}
