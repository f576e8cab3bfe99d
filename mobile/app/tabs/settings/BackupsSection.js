/** For the owner: when the server last made a backup, where it keeps them, and what is wrong with its disk. */
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/account/SettingRow';
import { Section } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/States';
import { useFormat } from '@/context/format';
import { useStorage } from '@/hooks/storage/reads';

function Backups({ storage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dailyBackups, lastBackupAt, isOnSameDisk } = storage;
  const noneYet = dailyBackups ? t('storage.noneYet') : t('storage.off');
  return (
    <>
      {storage.isBackupFailing && <Notice kind="error" text={t('storage.failing')} />}
      {storage.hasLostUploads && <Notice kind="error" text={t('storage.lostUploads')} />}
      {!storage.takesUploads && <Notice kind="warning" text={t('storage.full')} />}
      <SettingRow
        fill="grey"
        icon="time-outline"
        title={t('storage.last')}
        detail={lastBackupAt ? format.instant(lastBackupAt) : noneYet}
      />
      {isOnSameDisk && (
        <SettingRow
          fill="orange"
          icon="warning-outline"
          title={t('storage.sameDisk')}
          detail={t('storage.sameDiskRisk')}
        />
      )}
      {isOnSameDisk === false && (
        <SettingRow fill="grey" icon="shield-checkmark-outline" title={t('storage.otherDisk')} />
      )}
    </>
  );
}

export function BackupsSection() {
  const { t } = useTranslation();
  const read = useStorage();
  return (
    <Section title={t('storage.title')}>
      <ReadState read={read}>{(storage) => <Backups storage={storage} />}</ReadState>
    </Section>
  );
}
