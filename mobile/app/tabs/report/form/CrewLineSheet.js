/** One person's stage and hours. Each change goes into the draft at once. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { HoursField } from '@/components/fields/HoursField';
import { StageField, useStageOptions } from '@/components/fields/StageField';
import { PickerSheet } from '@/components/PickerSheet';
import { Sheet } from '@/components/Sheet';
import { canSplit } from '@/services/outbox/draftCrew';

export function CrewLineSheet({ form, crew, line, onClose }) {
  const { t } = useTranslation();
  const [isSplitting, setSplitting] = useState(false);
  const stages = form.stages.items;
  const others = useStageOptions(stages.filter(({ id, status }) => id !== line.stageId && status === 'open'));
  const button = { kind: 'outline', size: 'glove' };

  function putAllHere() {
    crew.putAllOn(line.stageId);
    onClose();
  }
  function splitTo(stageId) {
    crew.split(line, stageId);
    onClose();
  }

  return (
    <Sheet
      title={line.workerName}
      onClose={onClose}
      footer={<Button size="glove" label={t('crew.done')} onPress={onClose} />}
    >
      <StageField
        size="glove"
        stages={stages}
        noneLabel={t('terms.noStage')}
        value={line.stageId}
        onChange={(stageId) => crew.set(line, { stageId })}
      />
      <HoursField
        size="glove"
        label={t('timesheet.hours')}
        value={line.hours}
        error={form.errorOf(`crew.${line.id}.hours`)}
        onChange={(hours) => crew.set(line, { hours })}
      />
      {others.length > 0 && (
        <Button
          {...button}
          icon="git-branch-outline"
          label={t('crew.split')}
          disabled={crew.isFull || !canSplit(line)}
          onPress={() => setSplitting(true)}
        />
      )}
      {crew.lines.some(({ stageId }) => stageId !== line.stageId) && (
        <Button {...button} icon="people-outline" label={t('crew.allOnStage')} onPress={putAllHere} />
      )}
      {isSplitting && (
        <PickerSheet
          title={t('crew.splitTo')}
          options={others}
          onChange={splitTo}
          onClose={() => setSplitting(false)}
        />
      )}
    </Sheet>
  );
}
