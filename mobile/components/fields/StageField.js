/** Chooses a stage. Finalized ones are listed, but can be chosen only with `allowFinalized`. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { PickerField } from './PickerField';

/** `noneLabel` adds a first choice for no stage. */
export function StageField({ stages, allowFinalized, noneLabel, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Tall buildings repeat a stage's name on every floor, so each shows its place and progress too.
  const options = stages.map(({ id, name, status, order, progressPct }) => ({
    value: id,
    label: name,
    detail: `#${order} · ${status === 'finalized' ? t('terms.finalized') : format.percent(progressPct)}`,
    disabled: status === 'finalized' && !allowFinalized,
  }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return <PickerField label={t('terms.stage')} options={[...none, ...options]} {...props} />;
}
