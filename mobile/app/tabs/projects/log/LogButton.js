/**
 * The clock that opens the log of `projectId` or `recordId`. It is drawn only once something has been changed, and
 * stands in a header, where its arrival moves no other button.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { useHasLog } from '@/hooks/log/reads';
import { LogSheet } from './LogSheet';

export function LogButton({ subtitle, size, ...scope }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!useHasLog(scope)) return null;
  return (
    <>
      <IconButton icon="time-outline" size={size} label={t('log.title')} onPress={() => setOpen(true)} />
      {isOpen && <LogSheet {...scope} subtitle={subtitle} onClose={() => setOpen(false)} />}
    </>
  );
}
