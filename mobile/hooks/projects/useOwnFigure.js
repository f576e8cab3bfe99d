/** A manager's own figure for what a stage will cost. */
import { expectedCostDoubt, fieldRules, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { useForm } from '../useForm';
import { useSavingChoice } from '../useSavingChoice';
import { useWrites } from '../writes';
import { spendingOf } from './spending';
import { STAGES } from './writes';

const schema = fieldRules.record({ expectedCost: fieldRules.amount() });

/** Whether the stage's figure is `overtaken` or `old`. A finalized stage has its real cost, and no doubt. */
export function doubtAbout({ status, expectedCost, expectedOn, ...stage }) {
  if (status !== 'open' || !expectedCost) return null;
  return expectedCostDoubt(
    { ...spendingOf(stage), expectedCost: toCents(expectedCost), expectedOn },
    today(),
  );
}

/** The figure is sent even if it is unchanged, because that renews its date. */
function useSetFigure({ id }) {
  const { currency } = useFormat();
  const stages = useWrites(STAGES);
  return (expectedCost) => stages.edit(id, { expectedCost, currency });
}

export function useOwnFigureForm({ stage, onSaved }) {
  const setFigure = useSetFigure(stage);
  return useForm({
    schema,
    defaults: { expectedCost: stage.expectedCost ?? null },
    submit: async ({ expectedCost }) => onSaved(await setFigure(expectedCost)),
  });
}

export function useOwnFigureActions(stage) {
  const setFigure = useSetFigure(stage);
  const { save, saving } = useSavingChoice(STAGES);
  return {
    saving,
    renew: () => save('renew', () => setFigure(stage.expectedCost)),
    remove: () => save('remove', () => setFigure(null)),
  };
}
