/** What stands between an invoice and the server, alike for the form and for a tap on a status. */
import { useTranslation } from 'react-i18next';
import { billsMore, invoiceCapProblem, takesStatusBack, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { RequestFailure } from '@/services/http';
import { fetchStage } from '../projects/reads';

const inCents = (invoice) => invoice && { ...invoice, amount: toCents(invoice.amount) };

function capProblemOn(stage, wanted, stored) {
  const ownShare = stored?.stageId === stage.id && stored.status !== 'draft' ? stored.amount : 0;
  return invoiceCapProblem({
    amount: wanted.amount,
    contractValue: toCents(stage.contractValue),
    productionValue: toCents(stage.productionValue),
    billed: toCents(stage.billed) - ownShare,
  });
}

export function useInvoiceChecks() {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useSession();

  /** Resolves to whether `invoice` may get this status, asking first if that takes it back. */
  async function agreesTo(status, invoice) {
    if (!takesStatusBack(invoice.status, status)) return true;
    const facts = { number: invoice.number, amount: format.amount(invoice.amount) };
    return confirm({
      title: t(`invoices.backTo.${status}.title`, facts),
      message: t(`invoices.backTo.${status}.message`, facts),
      confirmLabel: t(`invoices.backTo.${status}.confirm`),
      danger: true,
    });
  }

  /**
   * The app stops an invoice at the stage's unbilled work, and the server only at its contract value. So this asks
   * for the stage anew: the copy on screen may lack a colleague's invoice. `stored` is null for a new invoice.
   */
  async function refuseOverCap(wanted, stored) {
    if (!billsMore(inCents(wanted), inCents(stored))) return;
    const stage = await fetchStage(api, wanted.stageId);
    const problem = capProblemOn(stage, inCents(wanted), inCents(stored));
    if (problem) throw new RequestFailure('refused', problem);
  }

  return { agreesTo, refuseOverCap };
}
