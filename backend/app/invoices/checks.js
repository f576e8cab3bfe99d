/** No more is billed, recovered, released or credited than there is, and nothing is undone that a later one rests on. */
import {
  creditCapProblem,
  INVOICE,
  invoiceCapProblem,
  lineBillsMore,
  mergedParts,
  retentionMovedBy,
} from '#rules';

import { findStageOf } from '../access/projects.js';
import { Refusal } from '../http/answers.js';
import { billedBy } from './lines.js';

const lineOn = (invoice, stageId) => invoice?.lines.find((line) => line.stageId === stageId);

function capProblemOf(line, { invoice, stored, stage, creditable }) {
  if (creditable) return creditCapProblem(line.amount, lineOn(creditable, stage.id)?.amount ?? 0);
  return lineBillsMore(line, invoice, stored) && invoiceCapProblem({ ...stage, amount: line.amount });
}

export async function refuseLinesOverCap(call, invoice, stored, { stages, creditable }) {
  const stageOf = new Map(stages.map((stage) => [stage.id, stage]));
  for (const line of invoice.lines) {
    const { stageId, path = '' } = line;
    // A stage that is not the project's is refused there, in the usual words.
    const stage = stageOf.get(stageId) ?? (await findStageOf(call, { ...invoice, stageId }));
    const problem = capProblemOf(line, { invoice, stored, stage, creditable });
    if (!problem) continue;
    const details = { ...problem.details, stageId, stageName: stage.name };
    throw new Refusal(problem.code, { field: `${path}amount`, details });
  }
}

/** What a credit note took off a stage may have been billed again since. */
function refuseIfBilledAgain(invoice, stored, stages) {
  for (const stage of stages) {
    const line = lineOn(invoice, stage.id);
    const [was, is] = [lineOn(stored, stage.id)?.billed ?? 0, line ? billedBy(invoice, line) : 0];
    if (is > was && stage.billed + is > stage.contractValue)
      throw new Refusal('credit_relied_on', { details: { stageId: stage.id, stageName: stage.name } });
  }
}

/** `invoice` is what `stored` is to become, and nothing when it is deleted. */
export function refuseIfReliedOn(invoice, stored, { stages, retentionParts, depositHeld }) {
  const counts = invoice && invoice.status !== 'draft';
  const held = mergedParts([...retentionParts, ...(counts ? retentionMovedBy(invoice) : [])]);
  if (held.some(({ amount }) => amount < 0)) throw new Refusal('retention_relied_on');
  if (depositHeld + (counts ? INVOICE.share(invoice).deposit : 0) < 0) throw new Refusal('deposit_relied_on');
  if (stored.kind === 'credit') refuseIfBilledAgain(invoice, stored, stages);
}
