/** Month end as one XLSX file, read from one moment's books. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { LIMITS } from '#rules';

import { inOneMoment } from '../costs/exporting.js';
import { Refusal } from '../http/answers.js';
import { oneAtATime } from '../turns.js';
import { readersLocale } from '../words.js';
import { inMonth } from './reads.js';
import { monthEndSheets } from './sheets.js';

const WRITER = new URL('writeWorkbook.js', import.meta.url);

// A workbook is held whole while it is written.
const inWorkbookTurn = oneAtATime();

async function refuseIfTooLarge(call) {
  const max = LIMITS.costsPerWorkbook;
  const onePast = call.db
    .selectFrom('costs')
    .select('date')
    .where(inMonth(call, 'costs'))
    .limit(1)
    .offset(max);
  if (await onePast.executeTakeFirst()) throw new Refusal('month_too_large', { details: { max } });
}

export async function exportMonthEnd(call) {
  await refuseIfTooLarge(call);
  const locale = await readersLocale(call);
  const [bytes] = await inWorkbookTurn(async () => {
    const sheets = await inOneMoment(call, (moment) => monthEndSheets(moment, locale));
    return once(new Worker(WRITER, { workerData: sheets, execArgv: [] }), 'message');
  });
  call.reply
    .type('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet')
    .header('content-disposition', `attachment; filename="month-end-${call.query.month}.xlsx"`);
  return Buffer.from(bytes);
}
