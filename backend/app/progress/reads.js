/** An unbroken run of each stage's progress entries. It holds no amounts, and does not grow with a site's age. */
import { LIMITS } from '#rules';

import { findProject } from '../access/projects.js';
import { sortedBy } from '../http/paging.js';

const ORDER = ['date', 'createdAt', 'id'];
/** The stages that have progress share this many entries. Moving in steps of 5%, a stage has 20 in all. */
const ENTRIES_PER_SITE = 400;
const FEWEST_PER_STAGE = 3;

async function historyOf(db, stageId, day, share) {
  const entries = (operator, direction, limit) =>
    sortedBy(db.selectFrom('progress').select([...ORDER, 'newPct']), { keys: ORDER, direction })
      .where('stageId', '=', stageId)
      .where('date', operator, day ?? LIMITS.lastDay)
      .limit(limit)
      .execute();
  const upToDay = await entries('<=', 'desc', share + 1);
  const later = day ? await entries('>', 'asc', FEWEST_PER_STAGE + 1) : [];
  return {
    stageId,
    entries: [...upToDay.slice(0, share).reverse(), ...later.slice(0, FEWEST_PER_STAGE)],
    hasEarlier: upToDay.length > share,
    hasLater: later.length > FEWEST_PER_STAGE,
  };
}

export async function readHistories(call) {
  const { db, query } = call;
  await findProject(call, query.projectId);
  const stages = await db
    .selectFrom('stages')
    .select('id')
    .where('projectId', '=', query.projectId)
    .where('status', '=', 'open')
    .where('progressDate', 'is not', null)
    .orderBy('order')
    .execute();
  const share = Math.max(Math.floor(ENTRIES_PER_SITE / stages.length), FEWEST_PER_STAGE);
  const histories = [];
  for (const { id } of stages) histories.push(await historyOf(db, id, query.date, share));
  return { stages: histories };
}
