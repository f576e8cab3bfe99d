/** Founds a company, with the user as its owner. */
import { useTranslation } from 'react-i18next';
import { EmployerTaxField } from '@/components/account/EmployerTaxField';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { SubmitButton } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useCompanyForm } from '@/hooks/account/onboarding';
import { useMayFound } from '@/hooks/account/reads';
import { useLanguage } from '@/hooks/account/useLanguage';
import { YellowPage } from '../account/YellowPage';

export function CreateCompanyPage({ navigation }) {
  const { t } = useTranslation();
  const form = useCompanyForm();
  const { language, choose } = useLanguage();
  // The founder's own company closes the server too, a moment before it shows.
  if (useMayFound() === false && !form.isSubmitting) {
    return (
      <YellowPage title={t('onboarding.companyTitle')} onBack={navigation.goBack}>
        <Notice text={t('errors.new_companies_closed')} />
      </YellowPage>
    );
  }
  return (
    <YellowPage plain title={t('onboarding.companyTitle')} onBack={navigation.goBack}>
      <TextField label={t('onboarding.companyName')} autoComplete="organization" {...form.field('name')} />
      <PickerField
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={choose}
      />
      <CurrencyField {...form.field('currency')} />
      <EmployerTaxField {...form.field('employerTaxPct')} />
      <SubmitButton form={form} label={t('onboarding.createSubmit')} kind="dark" />
    </YellowPage>
  );
}
