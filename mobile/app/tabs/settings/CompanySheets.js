/** The sheets in which the owner changes the company's name and its employer tax. */
import { useTranslation } from 'react-i18next';
import { EmployerTaxField } from '@/components/account/EmployerTaxField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { useSession } from '@/context/session';
import { useCompanyChange } from '@/hooks/account/settings';

export function CompanyNameSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useCompanyChange({ name: useSession().company.name }, onClose);
  const label = t('onboarding.companyName');
  return (
    <FormSheet title={label} form={form} onClose={onClose}>
      <TextField label={label} autoFocus onSubmitEditing={form.submit} {...form.field('name')} />
    </FormSheet>
  );
}

export function TaxSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useCompanyChange({ employerTaxPct: useSession().company.employerTaxPct }, onClose);
  return (
    <FormSheet title={t('settings.tax')} form={form} onClose={onClose}>
      <EmployerTaxField autoFocus onSubmitEditing={form.submit} {...form.field('employerTaxPct')} />
      <Notice text={t('settings.taxFromNow')} />
    </FormSheet>
  );
}
