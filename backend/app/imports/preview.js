/** Takes a file and answers with its preview. Files take turns, each in a process of its own with a bound on its memory. */
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { importChoicesSchema, LIMITS, previewSchema } from '#rules';

import { findProject } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { accepted } from '../http/accepting.js';
import { oneAtATime } from '../turns.js';
import { compareWithProject } from './alreadyThere.js';

const PROCESS = fileURLToPath(new URL('previewProcess.js', import.meta.url));
const PROCESS_OPTIONS = {
  execArgv: ['--max-old-space-size=128', '--optimize-for-size'],
  // Or glibc keeps what each thread has freed, a tenth of the reader's memory.
  env: { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '32768' },
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  timeout: 30_000,
};
const FORM_LIMITS = { fileSize: LIMITS.fileBytes, files: 1, fields: 5, fieldSize: 4 * 1024 * 1024 };

const inTurn = oneAtATime();

/** A process that ends without an answer has run out of memory or of time. */
function previewApart(job) {
  return new Promise((resolve, reject) => {
    const child = fork(PROCESS, PROCESS_OPTIONS).on('error', reject);
    child.once('close', () => reject(new Refusal('sheet_too_large', { field: 'file' })));
    child.once('message', ({ preview, code, details, failure }) => {
      child.kill();
      if (preview) resolve(preview);
      else reject(failure ?? new Refusal(code, { field: 'file', details }));
    });
    child.send(job);
  });
}

async function receive(request) {
  const form = {};
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') form.bytes = await part.toBuffer();
      // Pasted cells may come as a plain field.
      else if (part.fieldname === 'file' && !part.valueTruncated) form.bytes = Buffer.from(part.value);
      else if (['kind', 'locale', 'projectId', 'choices'].includes(part.fieldname))
        form[part.fieldname] = part.value;
    }
  } catch (error) {
    // What is left of the body must be read, or the client would not get to see the answer.
    request.raw.unpipe().resume();
    if (error.code !== 'FST_REQ_FILE_TOO_LARGE') throw new Refusal('unreadable_request');
    throw new Refusal('file_too_large', { field: 'file', details: { max: LIMITS.fileBytes } });
  }
  if (!form.bytes) throw new Refusal('required', { field: 'file' });
  return form;
}

function choicesIn({ choices }) {
  let given;
  try {
    given = typeof choices === 'string' ? JSON.parse(choices || '{}') : (choices ?? {});
  } catch {
    throw new Refusal('invalid', { field: 'choices' });
  }
  const checked = accepted(importChoicesSchema, given);
  const answers = Object.entries(given).filter(([name]) => !(name in importChoicesSchema.fields));
  const sheet = /^\d+$/.test(given.sheet) ? Number(given.sheet) : given.sheet === 'all' ? 'all' : undefined;
  return { ...Object.fromEntries(answers), ...checked, sheet };
}

export async function previewImport(call) {
  const { db, member, today } = call;
  const form = await receive(call.request);
  const { kind, projectId, ...asked } = accepted(previewSchema, form);
  if (projectId) await findProject(call, projectId, 'projectId');
  const { currency } = await rowById(db, 'companies', member.companyId);
  const locale =
    asked.locale?.replace(/^../, (language) => language.toLowerCase()) ??
    (await rowById(db, 'users', member.userId)).language;
  const options = { kind, locale, currency, today, choices: choicesIn(form) };

  const preview = await inTurn(() => previewApart({ bytes: form.bytes, options }));
  if (projectId) await compareWithProject(db, { projectId, kind }, preview.rows);
  return preview;
}
