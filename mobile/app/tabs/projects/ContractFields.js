/** The two amounts of a project or a stage. Each prop is a form's field. */
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/fields/AmountField';
import { Columns } from '@/components/Layout';

export function ContractFields({ contractValue, budget }) {
  const { t } = useTranslation();
  return (
    <Columns>
      <AmountField label={t('terms.contractValue')} hint={t('projects.withoutVat')} {...contractValue} />
      <AmountField label={t('terms.budget')} hint={t('terms.withoutVat')} {...budget} />
    </Columns>
  );
}
