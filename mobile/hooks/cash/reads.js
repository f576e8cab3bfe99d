/** The lists behind the dashboard's money in and out. */
import { usePages } from '../reads';

const LISTS = {
  unbilled: ['/cash/unbilled'],
  outstanding: ['/cash/outstanding'],
  retentionHeld: ['/cash/retention'],
  billsDue: ['/cash/bills'],
  committed: ['/commitments', { status: 'open' }],
};

/** What makes up one `figure` of the dashboard's `cash`, over all projects or one. */
export function useCashList(figure, projectId) {
  const [path, params] = LISTS[figure];
  return usePages(path, { ...params, projectId }, { transient: true, staleTime: 0 });
}
