/** Chooses a stage. Finalized ones are listed last, and can be chosen only with `allowFinalized`. */
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { PickerField } from './PickerField';

const rankOf = ({ status, progressPct }) => (status === 'finalized' ? 2 : Number(progressPct === 100));

/** A picker's options. `noneLabel` adds a first choice for no stage. */
export function useStageOptions(stages, { allowFinalized, noneLabel } = {}) {
  const { t } = useTranslation();
  const format = useFormat();
  // Tall buildings repeat a stage's name on every floor, so each shows its place and progress too.
  const options = sortBy(stages, rankOf).map(({ id, name, status, order, progressPct }) => ({
    value: id,
    label: name,
    detail: `#${order} · ${status === 'finalized' ? t('terms.finalized') : format.percent(progressPct)}`,
    disabled: status === 'finalized' && !allowFinalized,
  }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return [...none, ...options];
}

export function StageField({ stages, allowFinalized, noneLabel, ...props }) {
  const { t } = useTranslation();
  const options = useStageOptions(stages, { allowFinalized, noneLabel });
  return <PickerField label={t('terms.stage')} options={options} {...props} />;
}
