/** The form that adds a stage to a project, or edits `stage`. */
import { stageSchema } from '#rules';
import { useRecordForm } from '../useRecordForm';
import { STAGES } from './writes';

export const useStageForm = ({ projectId, stage, onSaved }) =>
  useRecordForm({
    resource: STAGES,
    record: stage,
    schema: stageSchema,
    // With no order, a new stage goes last.
    defaults: { projectId, name: '', order: null, contractValue: null, budget: null },
    onSaved,
  });
