/** What the expense and the timesheet form give to useRecordSaver. `isNew` is false for an edit. */
import { useSession } from '@/context/session';
import { useProjects, useStages } from '../reads';
import { useCostQuestions } from './useCostQuestions';

export function useCostSaving({ projectId, isNew }) {
  const mayBookLate = useSession().can('reopenStages') && isNew;
  const around = useCostQuestions({ mayBookLate });
  const places = [...useProjects().items, ...useStages(projectId).items];
  return { mayBookLate, around, nameOf: (id) => places.find((place) => place.id === id)?.name };
}
