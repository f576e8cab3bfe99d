/** Chooses a stage. Finalized ones are listed, but can be chosen only with `allowFinalized`. */
import { useTranslation } from 'react-i18next';
import { PickerField } from './PickerField';

/** `noneLabel` adds a first choice for no stage. */
export function StageField({ stages, allowFinalized, noneLabel, ...props }) {
  const { t } = useTranslation();
  const options = stages.map(({ id, name, status }) => ({
    value: id,
    label: name,
    ...(status === 'finalized' && { detail: t('terms.finalized'), disabled: !allowFinalized }),
  }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return <PickerField label={t('terms.stage')} options={[...none, ...options]} {...props} />;
}
