/** What only one sheet needs to know of a project or a stage. */
import { useSession } from '@/context/session';
import { useRead } from '../reads';

/** Whether the project is not this user's to delete, because it holds other people's records. */
export function useIsOwnersToDelete(projectId, { enabled }) {
  const { can } = useSession();
  const isManager = can('editProjects') && !can('changeOthersRecords');
  const read = useRead(`/projects/${projectId}`, {}, { enabled: enabled && isManager, transient: true });
  return isManager && Boolean(read.data?.hasOthersRecords);
}

/** The stage's progress at the end of each month in which it moved. */
export const useStageMonths = (stageId) =>
  useRead(`/stages/${stageId}/months`, {}, { enabled: Boolean(stageId), transient: true });

/** The stage as the server holds it at this moment. */
export const fetchStage = (api, id) => api.get(`/stages/${id}`);
