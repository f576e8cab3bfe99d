/** A company as it is answered. Field workers get no tax rate. */
import { can, fromUnits, TAX_DECIMALS } from '#rules';

export function companyAnswer(
  { id, name, currency, currencyLocked, taxHundredths, ownerId, createdAt },
  role,
) {
  const company = { id, name, currency, currencyLocked: Boolean(currencyLocked), ownerId, createdAt };
  return can(role, 'seeMoney')
    ? { ...company, employerTaxPct: fromUnits(taxHundredths, TAX_DECIMALS) }
    : company;
}
