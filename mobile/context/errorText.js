/** Puts a failure, from the server or from a form's own check, into the user's words. */
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ERRORS, isDay } from '#rules';
import { useFormat } from './format';

function showDetails({ code, details }, format) {
  function show(name, value) {
    if (ERRORS[code]?.amounts.includes(name)) return format.amount(value);
    if (typeof value === 'number') return format.number(value);
    return isDay(value) ? format.day(value) : value;
  }
  return Object.fromEntries(Object.entries(details ?? {}).map(([name, value]) => [name, show(name, value)]));
}

/** Returns `errorText({ code, details })`. */
export function useErrorText() {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    (error) => t([`errors.${error.code}`, 'errors.unexpected'], { replace: showDetails(error, format) }),
    [t, format],
  );
}
