/** The form that finalizes `stage` as of a day. */
import { fieldRules } from '#rules';
import { today } from '@/services/clock';
import { useForm } from '../useForm';
import { useWrites } from '../writes';
import { STAGES } from './writes';

// The server takes a missing day as today, but a cleared field must not mean one.
const schema = fieldRules.record({ date: fieldRules.pastDay() });

export function useFinalizeForm({ stage, onSaved }) {
  const stages = useWrites(STAGES);
  return useForm({
    schema,
    defaults: { date: today() },
    submit: async (body) => onSaved(await stages.act(stage.id, 'finalize', body)),
  });
}
