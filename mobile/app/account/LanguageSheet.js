/** Chooses the app's language. */
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/PickerSheet';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useLanguage } from '@/hooks/account/useLanguage';

export function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  return (
    <PickerSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={choose}
      onClose={onClose}
    />
  );
}
