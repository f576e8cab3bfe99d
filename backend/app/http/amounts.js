/** Amounts between the wire's decimal strings and the cents inside. */
import { fromCents, toCents } from '#rules';

function converting(convert) {
  return (record, ...names) => {
    if (!record) return null;
    const present = names.filter((name) => record[name] !== undefined && record[name] !== null);
    return { ...record, ...Object.fromEntries(present.map((name) => [name, convert(record[name])])) };
  };
}

/** A copy of `record` with the named amounts in cents. Absent and null ones stay so, as does a null record. */
export const inCents = converting(toCents);

/** A copy of `record` with the named amounts as decimal strings. */
export const onWire = converting(fromCents);
