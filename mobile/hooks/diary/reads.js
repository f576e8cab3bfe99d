/** Where a diary is fetched from. */
import { reportPath } from '../reports/reads';

export const siteDiaryPath = (projectId, query) =>
  `/projects/${projectId}/diary.pdf?${new URLSearchParams(query)}`;

export const reportDiaryPath = (reportId, query) =>
  `${reportPath(reportId)}/diary.pdf?${new URLSearchParams(query)}`;

export async function hasReports(api, filter) {
  return (await api.get('/reports', { params: { ...filter, limit: 1 } })).items.length > 0;
}
