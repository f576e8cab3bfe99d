/** Streams a diary as it is drawn, at the pace at which the client takes it. */
import { Readable } from 'node:stream';

import { inSnapshot } from '../database/transactions.js';
import { readersLocale } from '../words.js';
import { photoShrinker } from './photos.js';
import { entriesOf } from './reads.js';

export async function sendDiary(call, readDiary) {
  const diary = await inSnapshot(call.db, (db) => readDiary({ ...call, db }));
  const locale = await readersLocale(call);
  const { drawDiary } = await import('./pages.js');
  const days = [...new Set([diary.from, diary.to])].join('-');
  call.reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="diary-${days}.pdf"`);
  const parts = { entries: entriesOf(call, diary), pictureOf: photoShrinker(call, diary.photoCount) };
  return Readable.from(drawDiary({ ...diary, ...parts, locale }), { objectMode: false });
}
