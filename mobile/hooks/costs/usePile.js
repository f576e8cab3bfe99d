/** "Save and add another": after such a save the form starts afresh, under a new `count`, from the `previous` values. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';

const NO_PILE = { count: 0 };

export function usePile() {
  const { t } = useTranslation();
  const [pile, setPile] = useState(NO_PILE);
  const saving = useRef(null);

  return {
    ...pile,
    beforeSave: (values) => (saving.current = values),
    /** Call it after a save. Tells whether another was asked for. */
    goOn() {
      if (!saving.current) return false;
      setPile({ count: pile.count + 1, previous: saving.current });
      showToast({ text: t('costs.savedNext') });
      return true;
    },
    end() {
      saving.current = null;
      setPile(NO_PILE);
    },
  };
}
