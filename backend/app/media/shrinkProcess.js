/** A process that shrinks one picture. Its argument is the job as JSON, and its output the thumbnail. */
import { readPicture, shrinkIfWhole } from './shrinking.js';

const job = JSON.parse(process.argv[2]);
process.stdout.write(await shrinkIfWhole(await readPicture(job), job));
