/** The company's employer tax rate. */
import { useTranslation } from 'react-i18next';
import { LIMITS, TAX_DECIMALS } from '#rules';
import { PercentField } from '../fields/PercentField';

export function EmployerTaxField(props) {
  const { t } = useTranslation();
  return (
    <PercentField
      label={t('settings.tax')}
      hint={t('settings.taxHint')}
      max={LIMITS.employerTaxPct}
      decimals={TAX_DECIMALS}
      selectTextOnFocus
      {...props}
    />
  );
}
