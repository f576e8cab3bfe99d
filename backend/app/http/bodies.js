/** Reads every body that is not an upload as JSON. */

/** Clients label an empty body in all sorts of ways, so the label is ignored and an empty body is none. */
export function readJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    // An address that no route has is open to anyone, and nothing would read its body.
    text === '' || request.is404 ? done(null) : parseJson(request, text, done),
  );
}
