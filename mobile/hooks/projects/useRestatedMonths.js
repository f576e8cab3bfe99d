/** What saving this `contractValue` for `stage` would do to the months that are already in the books. */
import { restatedMonths, toCents } from '#rules';
import { useStageMonths } from './reads';

/** Gives `[{ month, before, after }]`, which is empty until the months are read, or null if none will change. */
export function useRestatedMonths(stage, contractValue) {
  const history = useStageMonths(stage?.id).data?.items ?? [];
  // A blank or unreadable amount is no string.
  if (!stage || typeof contractValue !== 'string' || contractValue === stage.contractValue) return null;
  const months = restatedMonths(history, toCents(stage.contractValue), toCents(contractValue));
  return months.length > 0 || stage.progressPct > 0 ? months : null;
}
