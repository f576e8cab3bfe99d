/** The details that an invoice prints. They are kept with it when it leaves draft, and a draft shows today's. */
import pick from 'lodash/pick.js';

/** `kept` is the invoice's `issuedAs`, if it has left draft. Only a stage that is new to it is taken afresh. */
export function printedDetails({ lines }, { company, project, stages }, kept) {
  const earlier = JSON.parse(kept ?? null);
  const stageOf = new Map(stages.map((stage) => [stage.id, stage]));
  const asToday = (stageId) => pick(stageOf.get(stageId), 'name', 'contractValue', 'progressPct', 'billed');
  return {
    firm: pick(company, 'name', 'address', 'taxNumber', 'bankDetails', 'vatName'),
    project: pick(project, 'name', 'siteAddress', 'client', 'clientAddress', 'clientTaxNumber'),
    ...earlier,
    stages: Object.fromEntries(
      lines.map(({ stageId }) => [stageId, earlier?.stages[stageId] ?? asToday(stageId)]),
    ),
  };
}
