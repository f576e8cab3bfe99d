/** A process that reads one file. It is sent `{ bytes, options }`, and answers with the preview or the refusal. */
import { Refusal } from '../http/answers.js';
import { sheetsOf } from './files/index.js';
import { previewOf } from './meaning/index.js';

process.once('message', async ({ bytes, options }) => {
  try {
    process.send({ preview: previewOf(await sheetsOf(bytes, options), options) });
  } catch (error) {
    process.send(
      error instanceof Refusal ? { code: error.code, details: error.details } : { failure: error },
    );
  }
});
