/** Budget alerts. A project or stage holds the level it has reached, and managers are told when that rises. */
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';

import { budgetLevel, PROJECT, STAGE } from '#rules';

import { prepared, updateRow } from '../database/queries.js';
import { notify } from '../notifications/notify.js';
import { edits, placesOf } from './places.js';
import { withTotals } from './totals.js';

const selectSpending = memoize((table) =>
  prepared((db, $) =>
    db
      .selectFrom(withTotals(db, table).where(`${table}.id`, '=', $.id).as('scope'))
      .select(['id', 'name', 'budget', 'alertLevel', 'spent']),
  ),
);

/** Gives a function that finds a project or stage with what it has `spent`. Those `known` from before need no query. */
const spendingFinder = (db, tally, known) => async (table, id) => {
  const row = known.find((each) => each.id === id);
  if (!row) return (await selectSpending(table)(db, { id }))[0];
  const { name, budget, alertLevel, spent } = row;
  return { id, name, budget, alertLevel, spent: spent + tally.allTimeOf(id).expenses };
};

/** Stores the level that a project or stage has reached, and gives it if it has risen. */
async function riseOf({ db, now }, table, scope) {
  const level = budgetLevel(scope);
  if (level === scope.alertLevel) return null;
  await updateRow(db, table, scope.id, { alertLevel: level, alertAt: level ? now : null });
  return level > scope.alertLevel ? level : null;
}

async function hasOneStage(db, projectId) {
  const stages = db.selectFrom('stages').select('id').where('projectId', '=', projectId);
  return (await stages.limit(2).execute()).length === 1;
}

/** A project that reaches a level together with its only stage is told of once, by that stage. Gives what to tell. */
async function settleProject(call, findSpending, projectId, stageIds) {
  const project = await findSpending('projects', projectId);
  const due = [];
  const tell = (level, stage) =>
    due.push({ type: 'budget_alert', targetId: (stage ?? project).id, project, stage, facts: { level } });
  let stageLevel;
  for (const id of stageIds) {
    const stage = await findSpending('stages', id);
    stageLevel = stage && (await riseOf(call, 'stages', stage));
    if (stageLevel) tell(stageLevel, stage);
  }
  const level = await riseOf(call, 'projects', project);
  if (level && !(level === stageLevel && (await hasOneStage(call.db, projectId)))) tell(level);
  return due;
}

/** Judges each project and stage whose spending or budget has moved, once, on the outcome of all the changes. */
export async function settleAlerts(call, tally, changes, { isBulk, known }) {
  const isStale = changes.some(({ kind }) => kind === PROJECT || kind === STAGE);
  const findSpending = spendingFinder(call.db, tally, isStale ? [] : known);
  const stagesByProject = new Map();
  for (const change of changes) {
    for (const { projectId, stageId } of placesOf(change)) {
      if (!edits(change, 'budget') && !tally.allTimeOf(stageId ?? projectId).expenses) continue;
      if (!stagesByProject.has(projectId)) stagesByProject.set(projectId, new Set());
      if (stageId) stagesByProject.get(projectId).add(stageId);
    }
  }
  const due = [];
  for (const [projectId, stageIds] of stagesByProject)
    due.push(...(await settleProject(call, findSpending, projectId, stageIds)));
  // Of many, the gravest is told, and a project's comes before its stages'.
  const gravest = maxBy(due.toReversed(), 'facts.level');
  for (const alert of isBulk && gravest ? [gravest] : due) await notify(call, alert);
}
