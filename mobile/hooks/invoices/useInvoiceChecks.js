/** What stands between an invoice and the server, alike for the form and for a tap on a status. */
import { useTranslation } from 'react-i18next';
import { INVOICE, invoiceCapProblem, lineBillsMore, productionValue, takesStatusBack, toRow } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { RequestFailure } from '@/services/http';
import { fetchStanding } from './reads';

export function useInvoiceChecks() {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useSession();

  /** Resolves to whether `invoice` may get this status, asking first if that takes it back. */
  async function agreesTo(status, invoice) {
    if (!takesStatusBack(invoice.status, status)) return true;
    const mark = invoice.payments.findLast(({ isMark }) => isMark);
    const amount = format.amount(((status === 'sent' && mark) || invoice).amount);
    const wording = status === 'draft' && invoice.kind !== 'work' ? 'otherMessage' : 'message';
    return confirm({
      title: t(`invoices.backTo.${status}.title`, { number: invoice.number }),
      message: t(`invoices.backTo.${status}.${wording}`, { amount }),
      confirmLabel: t(`invoices.backTo.${status}.confirm`),
      danger: true,
    });
  }

  /**
   * The app stops a line at its stage's unbilled work, and the server only at its contract value. So this asks for
   * the stages anew: the copy on screen may lack a colleague's invoice. `stored` is null for a new invoice.
   */
  async function refuseOverCap(wanted, stored) {
    const [invoice, before] = [wanted, stored].map((each) => toRow(INVOICE, each));
    const raised = invoice.lines?.filter((line) => lineBillsMore(line, invoice, before));
    if (invoice.kind !== 'work' || raised.length === 0) return;
    const { stages } = await fetchStanding(api, { projectId: invoice.projectId, invoiceId: stored?.id });
    for (const { stageId, amount } of raised) {
      const stage = stages.find(({ id }) => id === stageId);
      const problem =
        stage && invoiceCapProblem({ ...stage, amount, productionValue: productionValue(stage) });
      if (problem)
        throw new RequestFailure('refused', { ...problem, details: { ...problem.details, stageId } });
    }
  }

  return { agreesTo, refuseOverCap };
}
