/** A form's state, checked by the same schema as on the server. A failure stands at its field and loses nothing. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { get, set, useForm as useHookForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validate } from '#rules';
import { useErrorText } from '@/context/errorText';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { showFirstError } from '@/services/firstError';
import { fieldsOf, isAmount } from '@/services/formFields';
import { noteUnexpected } from './writes';

const placeOf = ({ field }) => field?.replace(/\[(\d+)\]/g, '.$1') || 'form';
const errorOf = ({ field, code, details }) => ({ type: code, problem: { field, code, details } });
const problemsIn = (errors) =>
  Object.values(errors ?? {}).flatMap((branch) => branch?.problem ?? problemsIn(branch));

/** Typed money is never relabelled. When the currency changes, each amount takes the old one's code and turns red. */
function useCurrencyGuard(schema, getValues, change) {
  const format = useFormat();
  const typedIn = useRef(format.currency);

  const markAmounts = useEffectEvent((currency) => {
    for (const { path, value } of fieldsOf(schema, getValues()).filter(isAmount)) {
      if (typeof value === 'string' && Number(value) !== 0)
        change(path, { typed: format.amount(value, { currency, withCode: true }) });
      else if (/^[\d\s.,']+$/.test(value?.typed)) change(path, { typed: `${value.typed} ${currency}` });
    }
  });
  useEffect(() => {
    if (typedIn.current && typedIn.current !== format.currency) markAmounts(typedIn.current);
    typedIn.current = format.currency;
  }, [format.currency]);
}

/**
 * `submit(body)` gets the tidied values. `check(body)` may add a `{ field, code, details }` of the form's own.
 * `ready()` makes a valid form wait, as for uploads, and resolves to whether it may then be sent.
 * Spread `form.field('costs.0.amount')` on a field, and give `form` to FormSheet or SubmitButton.
 */
export function useForm({ schema, defaults, check, ready, submit }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [shownFields] = useState(() => new Set());
  const isSending = useRef(false);
  const isSent = useRef(false);

  function resolver(values) {
    const { value, errors = [check?.(value)].filter(Boolean) } = validate(schema, values, { today: today() });
    const byField = {};
    for (const problem of errors) set(byField, placeOf(problem), errorOf(problem));
    return { values: value ?? {}, errors: byField };
  }

  const { control, formState, getValues, handleSubmit, reset, setError, setValue, trigger } = useHookForm({
    defaultValues: defaults,
    resolver,
  });
  const values = useWatch({ control });
  const problems = problemsIn(formState.errors);

  function change(name, value) {
    isSent.current = false;
    setValue(name, value, { shouldDirty: true });
    if (problems.length > 0) trigger();
  }
  useCurrencyGuard(schema, getValues, change);

  async function deliver(body) {
    await submit(body);
    isSent.current = true;
  }

  // The user may go on typing during the wait, so the values are read again after it.
  const submitOnceReady = async () => (await ready()) && handleSubmit(deliver, showFirstError)();

  async function send() {
    // A second tap can land before the button has turned busy.
    if (isSending.current) return;
    isSending.current = true;
    try {
      await handleSubmit(ready ? submitOnceReady : deliver, showFirstError)();
    } catch (error) {
      noteUnexpected(error);
      setError(placeOf(error), errorOf(error));
      showFirstError();
    } finally {
      isSending.current = false;
    }
  }

  return {
    values,
    getValues,
    set: change,
    reset,
    submit: send,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    /** The fields that the user has filled in or changed, as `fieldsOf` gives them. None once they are sent. */
    typedFields: () =>
      isSent.current
        ? []
        : fieldsOf(schema, getValues()).filter(
            ({ path, value }) => value !== get(formState.defaultValues, path),
          ),
    field(name) {
      shownFields.add(name);
      const problem = problems.find((each) => placeOf(each) === name);
      return {
        value: get(values, name),
        onChange: (value) => change(name, value),
        error: problem && errorText(problem),
      };
    },
    /** Read it after the fields: it holds what none of them shows. */
    get failure() {
      const unplaced = problems.find((problem) => !shownFields.has(placeOf(problem)));
      return unplaced ? errorText(unplaced) : problems.length > 0 && t('common.checkFields');
    },
  };
}
