/** The owner's way from Settings to the whole company's log, which also holds what deleted projects left. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/account/SettingRow';
import { useHasLog } from '@/hooks/log/reads';
import { LogSheet } from './LogSheet';

export function CompanyLogRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!useHasLog({})) return null;
  return (
    <>
      <SettingRow
        fill="green"
        icon="time-outline"
        title={t('log.title')}
        detail={t('log.allProjects')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LogSheet subtitle={t('log.allProjects')} onClose={() => setOpen(false)} />}
    </>
  );
}
