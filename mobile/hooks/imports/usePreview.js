/** The preview of a source, read again with each choice. Until the next one arrives, the last stays in view. */
import { useRef, useState } from 'react';
import { fromCents, sumOf, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { noteUnexpected } from '../writes';
import { fetchPreview } from './reads';

/** A column or an answer means nothing on another sheet, or under another header. */
function withChoice(choices, change) {
  if ('sheet' in change) return change;
  if ('headerLine' in change) return { sheet: choices.sheet, ...change };
  return { ...choices, ...change, columns: { ...choices.columns, ...change.columns } };
}

/** Another project's stages, as if a sheet had held them. */
export function previewOfStages(stages, { keepsAmounts, existing }) {
  const rows = stages.map(({ name, contractValue, budget }) => ({
    name,
    contractValue: keepsAmounts ? contractValue : '0.00',
    budget: keepsAmounts ? budget : '0.00',
    alreadyThere: existing.some((stage) => stage.name === name),
  }));
  const total = fromCents(sumOf(rows, (row) => toCents(row.contractValue)));
  return { rows, total, statedTotal: null, skipped: [], questions: [], warnings: [] };
}

export function usePreview({ kind, projectId }) {
  const { api } = useSession();
  const { locale } = useFormat();
  const [state, setState] = useState({});
  const latest = useRef(null);

  async function read(source, choices = {}) {
    const asked = (latest.current = { source, choices });
    setState((shown) => ({ ...shown, isReading: true, error: null }));
    const fields = { kind, locale, projectId, choices: JSON.stringify(choices) };
    try {
      const preview = await fetchPreview(api, source, fields);
      if (latest.current === asked) setState({ ...asked, preview });
    } catch (error) {
      noteUnexpected(error);
      if (latest.current === asked) setState((shown) => ({ ...shown, isReading: false, error }));
    }
  }

  function clear() {
    latest.current = null;
    setState({});
  }
  const choose = (change) =>
    read(state.source, withChoice((state.isReading ? latest.current : state).choices, change));
  return { ...state, read, choose, clear };
}
