/** The managers' list of all sites' reports, with its search and its filter for problems. */
import { useState } from 'react';
import { LIMITS } from '#rules';
import { useDebounced } from '../useDebounced';
import { useCompanyReports } from './reads';

const UNFILTERED = { search: '', onlyProblems: false };

export function useAllReports() {
  const [chosen, setChosen] = useState(UNFILTERED);
  const q = useDebounced(chosen.search.trim().slice(0, LIMITS.nameLength));
  return {
    read: useCompanyReports({ ...(q && { q }), ...(chosen.onlyProblems && { problem: true }) }),
    chosen,
    isFiltered: Object.values(chosen).some(Boolean),
    choose: (change) => setChosen((now) => ({ ...now, ...change })),
    clear: () => setChosen(UNFILTERED),
  };
}
