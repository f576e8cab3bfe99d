/** A form's state, checked by the same schema as on the server. A failure stands at its field and loses nothing. */
import { useRef, useState } from 'react';
import { get, set, useForm as useHookForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validate } from '#rules';
import { useErrorText } from '@/context/errorText';
import { today } from '@/services/clock';
import { noteUnexpected } from './writes';

const dotted = (field) => field.replace(/\[(\d+)\]/g, '.$1');

/**
 * `submit(body)` gets the tidied values. `check(body)` may add a `{ field, code, details }` of the form's own.
 * Spread `form.field('costs.0.amount')` on a field, and give `form` to FormSheet or SubmitButton.
 */
export function useForm({ schema, defaults, check, submit }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [shownFields] = useState(() => new Set());
  const [problems, setProblems] = useState([]);
  const isSending = useRef(false);

  function resolver(values) {
    const { value, errors = [check?.(value)].filter(Boolean) } = validate(schema, values, { today: today() });
    setProblems(errors);
    const byField = {};
    for (const { field, code } of errors) set(byField, dotted(field || 'form'), { type: code });
    return { values: value ?? {}, errors: byField };
  }

  const { control, formState, getValues, handleSubmit, reset, setValue } = useHookForm({
    defaultValues: defaults,
    resolver,
  });
  const values = useWatch({ control });

  async function send() {
    // A second tap can land before the button has turned busy.
    if (isSending.current) return;
    isSending.current = true;
    try {
      await handleSubmit(submit)();
    } catch (error) {
      noteUnexpected(error);
      setProblems([error]);
    } finally {
      isSending.current = false;
    }
  }

  const change = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: problems.length > 0 });
  const placeOf = (problem) => dotted(problem.field ?? '');

  return {
    values,
    getValues,
    set: change,
    reset(next) {
      reset(next);
      setProblems([]);
    },
    submit: send,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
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
