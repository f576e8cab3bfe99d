/** Enters a day's hours for one worker or a whole crew, or edits one timesheet. The cost shows as it is typed. */
import { useTranslation } from 'react-i18next';
import { WORKERS_PER_CREW } from '#rules';
import { Amount } from '@/components/Amount';
import { Button, IconButton } from '@/components/Button';
import { Card, RecordCard } from '@/components/Card';
import { LabourFacts } from '@/components/costs/LabourFacts';
import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { HoursField } from '@/components/fields/HoursField';
import { StageField } from '@/components/fields/StageField';
import { FormSheet } from '@/components/FormSheet';
import { Icon } from '@/components/Icon';
import { Columns, Row, Stack, useIsTextLarge } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { FIELD_LABELS } from '@/context/fieldWords';
import { useFormat } from '@/context/format';
import { useCrewEntry } from '@/hooks/costs/useCrewEntry';
import { today } from '@/services/clock';
import { NameField } from './NameField';
import { PlaceFields } from './PlaceFields';

function workerCard({ t, crew, stages }, worker, index) {
  const { workers } = crew.form.values;
  const field = (name) => crew.form.field(`workers.${index}.${name}`);
  const rate = field(worker.rateField);
  const remove = workers.length > 1 && (
    <IconButton
      icon="trash-outline"
      style={{ marginRight: -space.md, marginVertical: -space.xs }}
      tone="secondary"
      label={t('timesheet.removeWorker', { name: worker.workerName || index + 1 })}
      onPress={() => crew.removeWorker(worker.id)}
    />
  );
  return (
    <Card key={worker.id} fill="white">
      <NameField
        list="workers"
        label={t('timesheet.worker')}
        taken={workers.filter((other) => other !== worker).map((other) => other.workerName)}
        listed={crew.listed}
        onPick={(picked) => crew.suggestRate(index, picked)}
        trailing={remove}
        {...field('workerName')}
      />
      <Columns always gap="sm">
        <HoursField label={t('timesheet.hours')} {...field('hours')} />
        <AmountField
          label={t(FIELD_LABELS[worker.rateField])}
          {...rate}
          error={rate.error ?? field('hourlyRate').error}
        />
      </Columns>
      {Boolean(worker.stageId) && (
        <StageField stages={stages} allowFinalized={crew.mayBookLate} {...field('stageId')} />
      )}
    </Card>
  );
}

export function CrewSheet({ stages, beforeSave, onClose, ...start }) {
  const { t } = useTranslation();
  const format = useFormat();
  const crew = useCrewEntry(start);
  const { form, lastCrew, costs } = crew;
  const { workers } = form.values;
  // Pinned above Save, a total in large text would leave no room for the fields.
  const isTextLarge = useIsTextLarge();

  const summary = (
    <Stack gap="none">
      <LabourFacts {...costs} taxPct={crew.taxPct} />
      <Row spread wrap>
        <Text variant="strong">
          {t('timesheet.cost')}
          {workers.length > 1 && ` (${workers.length})`}
        </Text>
        <Amount cents={costs.cost} variant="subfigure" />
      </Row>
    </Stack>
  );

  return (
    <FormSheet
      title={crew.isEdit ? t('timesheet.edit') : t('timesheet.add')}
      summary={!isTextLarge && summary}
      form={form}
      beforeSave={beforeSave}
      onClose={onClose}
    >
      {lastCrew && (
        <RecordCard
          fill="green"
          leading={<Icon name="repeat" />}
          title={t('timesheet.sameAsLast')}
          label={t('timesheet.sameAsLast')}
          detail={t('timesheet.lastCrew', { count: lastCrew.workers.length, day: format.day(lastCrew.date) })}
          onPress={crew.repeatLastCrew}
        />
      )}
      <PlaceFields
        projectId={form.values.projectId}
        project={crew.isOne && !crew.isFromReport && form.field('projectId')}
        stage={{ ...form.field('stageId'), onChange: crew.chooseStage }}
        mayBookLate={crew.mayBookLate}
      />
      {crew.isFromReport ? (
        <Notice text={t('errors.follows_report')} />
      ) : (
        <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      )}
      {workers.map((worker, index) => workerCard({ t, crew, stages }, worker, index))}
      {!crew.isOne && workers.length < WORKERS_PER_CREW && (
        <Button
          kind="outline"
          icon="person-add-outline"
          label={t('timesheet.addWorker')}
          onPress={crew.addWorker}
        />
      )}
      {isTextLarge && summary}
    </FormSheet>
  );
}
