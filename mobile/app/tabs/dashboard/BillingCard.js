/** The money still to come in: work that has not been invoiced, and invoices that have not been paid. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Fact } from '@/components/Card';
import { Panel } from '@/components/figures/Panel';

export function BillingCard({ unbilled, unpaid, overbilled }) {
  const { t } = useTranslation();
  return (
    <Panel fill="purple" title={t('dashboard.billing.title')}>
      <Fact label={t('dashboard.billing.toBill')}>
        <Amount value={unbilled} />
      </Fact>
      <Fact label={t('dashboard.billing.unpaid')}>
        <Amount value={unpaid} />
      </Fact>
      {toCents(overbilled) > 0 && (
        <Fact label={t('terms.overbilled')}>
          <Amount value={overbilled} tone="amber" />
        </Fact>
      )}
    </Panel>
  );
}
