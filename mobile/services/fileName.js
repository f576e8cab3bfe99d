/** A name that is safe as a file's, whatever a user typed into it. */
export const safeFileName = (name) =>
  name
    .replace(/[^\p{L}\p{N} ._()-]+/gu, '-')
    .replace(/^\.+/, '')
    .slice(-80);
