/** Where a cost is booked: its stage, and for one that is being edited its project too. */
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/fields/PickerField';
import { StageField } from '@/components/fields/StageField';
import { useProjects, useStages } from '@/hooks/reads';

/** `project` and `stage` are the form's fields. Without `project` the cost stays on `projectId`. */
export function PlaceFields({ projectId, project, stage, mayBookLate }) {
  const { t } = useTranslation();
  const projects = useProjects().items;
  const { items: stages, isSuccess } = useStages(projectId);
  const isLate = stages.some(({ id, status }) => id === stage.value && status === 'finalized');
  const hint =
    (isSuccess && stages.length === 0 && t('costs.needsStage')) ||
    (isLate && mayBookLate && t('costs.lateHint'));

  function move(id) {
    if (id === projectId) return;
    stage.onChange(null);
    project.onChange(id);
  }

  return (
    <>
      {project && projects.length > 1 && (
        <PickerField
          label={t('terms.project')}
          options={projects.map(({ id, name, client }) => ({ value: id, label: name, detail: client }))}
          {...project}
          onChange={move}
        />
      )}
      <StageField stages={stages} allowFinalized={mayBookLate} hint={hint} {...stage} />
    </>
  );
}
