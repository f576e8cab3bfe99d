/** The form that creates a project, or edits `project`. */
import { projectSchema } from '#rules';
import { today } from '@/services/clock';
import { useRecordForm } from '../useRecordForm';
import { PROJECTS } from './writes';

export const useProjectForm = ({ project, onSaved }) =>
  useRecordForm({
    resource: PROJECTS,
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
