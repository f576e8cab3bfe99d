/** What an import needs beyond its rows. Each field shows only when these rows call for it. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { CheckField } from '@/components/fields/CheckField';
import { DateField } from '@/components/fields/DateField';
import { PercentField } from '@/components/fields/PercentField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';

const isOpening = (row) => row.progressPct > 0 || Boolean(Number(row.spent) || Number(row.billed));

export function ImportOptions({ kind, project, draft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, preview, rows, stages, sums, copy } = draft;
  const known = preview.rows.filter((row) => row.alreadyThere).length;
  const newFigures = ['contractValue', 'budget'].filter(
    (name) => sums[name] > 0 && project && sums[name] !== toCents(project[name]),
  );
  const skipsKnown = form.field('skipsKnown');

  return (
    <>
      {!project && <TextField label={t('projects.name')} {...form.field('newProjectName')} />}
      {draft.isForeign && (
        <CheckField
          label={t('imports.sameFigures', { currency: format.currency })}
          {...form.field('takesCurrency')}
        />
      )}
      {copy && (
        <CheckField
          label={t('imports.keepAmounts')}
          value={copy.keepsAmounts}
          onChange={(keepsAmounts) => draft.setCopy({ project: copy.project, keepsAmounts })}
        />
      )}
      {known > 0 && (
        <CheckField
          label={t('imports.skipKnown', { number: known })}
          {...skipsKnown}
          error={rows.length === 0 && t('imports.allKnown')}
        />
      )}
      {rows.some(isOpening) && (
        <DateField
          label={t('imports.asOf')}
          hint={t('imports.asOfHint')}
          max={today()}
          {...form.field('asOf')}
        />
      )}
      {kind === 'stages' && preview.rows.some((row) => row.budget === undefined) && (
        <PercentField
          label={t('imports.margin')}
          hint={t('imports.marginHint')}
          {...form.field('marginPct')}
        />
      )}
      {kind === 'stages' && newFigures.length > 0 && (
        <CheckField
          label={t('imports.setTotals')}
          hint={newFigures
            .map(
              (name) =>
                `${t(`terms.${name}`)}: ${format.amount(project[name])} → ${format.cents(sums[name])}`,
            )
            .join('\n')}
          {...form.field('setProjectTotals')}
        />
      )}
      {draft.needsStage && (
        <StageField
          label={t('imports.fallbackStage')}
          hint={stages.length === 0 ? t('imports.needsStages') : undefined}
          stages={stages}
          {...form.field('stageId')}
        />
      )}
    </>
  );
}
