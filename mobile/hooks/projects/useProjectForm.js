/** The form that creates a project, or edits `project`. */
import { projectSchema } from '#rules';
import { today } from '@/services/clock';
import { useRecordForm } from '../useRecordForm';

export const useProjectForm = ({ project, onSaved }) =>
  useRecordForm({
    path: '/projects',
    record: project,
    schema: projectSchema,
    defaults: {
      name: '',
      client: '',
      siteAddress: '',
      startDate: today(),
      plannedEnd: null,
      contractValue: null,
      budget: null,
    },
    onSaved,
  });
