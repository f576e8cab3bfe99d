/** A form in a sheet. It stays open on a failed save, and asks before it throws typing away. */
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useTypedText } from '@/context/fieldWords';
import { confirm } from '@/services/device/confirm';
import { countTypedForm, lostTyping } from '@/services/typedForms';
import { Button } from './Button';
import { useIsDesk } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** A form's failure, if it has one, above the button that sends it. `form` comes from useForm. */
export function SubmitButton({ form, label, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(form.failure) && <Notice kind="error" text={form.failure} />}
      <Button label={label ?? t('common.save')} busy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}

/** A browser's back and reload buttons go past the sheet, and would take the typing with them. */
function useQuestionOnLeaving(hasTyping, mayDiscard) {
  const navigation = use(NavigationContext);
  const onBack = useEffectEvent(async (event) => {
    event.preventDefault();
    if (await mayDiscard()) navigation.dispatch(event.data.action);
  });
  useEffect(() => {
    if (!hasTyping) return undefined;
    const onReload = (event) => event.preventDefault();
    const stop = navigation?.addListener('beforeRemove', (event) => onBack(event));
    globalThis.addEventListener?.('beforeunload', onReload);
    return () => {
      stop?.();
      globalThis.removeEventListener?.('beforeunload', onReload);
    };
  }, [navigation, hasTyping]);
}

/** Reports typing that goes unsaved with its screen. Returns the call that says that the user has discarded it. */
function useWatchOverTyping(form, title) {
  const typedText = useTypedText();
  const isDiscarded = useRef(false);
  const reportLoss = useRef(null);

  useEffect(() => (form.isDirty ? countTypedForm() : undefined), [form.isDirty]);
  useEffect(() => {
    reportLoss.current = () => {
      const text =
        form.isDirty && !form.isSubmitting && !isDiscarded.current && typedText(form.typedFields());
      if (text) lostTyping.set({ title, text });
    };
  });
  useEffect(() => () => reportLoss.current(), []);
  return () => (isDiscarded.current = true);
}

/**
 * `summary` stands above the button, for a live total. At a desk Enter saves, and with `beforeSave` there is also
 * "Save and add another", or Ctrl+Enter: `beforeSave` then gets the values to go on from, and otherwise null.
 */
export function FormSheet({ form, submitLabel, submitKind, summary, beforeSave, onClose, ...props }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const noteDiscarded = useWatchOverTyping(form, props.title);

  async function mayDiscard() {
    const isSure = await confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
    if (isSure) noteDiscarded();
    return isSure;
  }
  useQuestionOnLeaving(form.isDirty && !form.isSubmitting, mayDiscard);

  async function close() {
    if (form.isSubmitting || (form.isDirty && !(await mayDiscard()))) return;
    form.abandon?.();
    onClose();
  }

  function save({ addsAnother }) {
    if (form.isSubmitting) return undefined;
    beforeSave?.(addsAnother ? form.getValues() : null);
    return form.submit();
  }
  const saveOnEnter = ({ nativeEvent: { ctrlKey, metaKey } }) => save({ addsAnother: ctrlKey || metaKey });

  const footer = (
    <>
      {summary}
      <SubmitButton form={form} label={submitLabel} kind={submitKind} onPress={() => save({})} />
      {isDesk && beforeSave && (
        <Button
          kind="outline"
          label={t('common.saveAndAddAnother')}
          disabled={form.isSubmitting}
          onPress={() => save({ addsAnother: true })}
        />
      )}
    </>
  );
  return <Sheet onClose={close} onEnter={isDesk ? saveOnEnter : undefined} footer={footer} {...props} />;
}
