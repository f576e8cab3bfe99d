/** Where a record stands on its way to the server. */
import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

export const SYNC_LOOKS = {
  queued: { labelKey: 'sync.queued', icon: 'time-outline', tone: 'amber', fill: 'orange' },
  syncing: { labelKey: 'sync.syncing', icon: 'cloud-upload-outline', tone: 'link', fill: 'blue' },
  synced: { labelKey: 'sync.synced', icon: 'checkmark-circle', tone: 'green', fill: 'green' },
  incomplete: { labelKey: 'sync.incomplete', icon: 'image-outline', tone: 'amber', fill: 'orange' },
  asking: { labelKey: 'sync.asking', icon: 'help-circle', tone: 'amber', fill: 'orange' },
  failed: { labelKey: 'sync.failed', icon: 'refresh', tone: 'red', fill: 'red' },
  refused: { labelKey: 'sync.refused', icon: 'alert-circle', tone: 'red', fill: 'red' },
};

export function SyncTag({ state }) {
  const { t } = useTranslation();
  const { labelKey, icon, tone } = SYNC_LOOKS[state];
  return <Tag label={t(labelKey)} icon={icon} tone={tone} />;
}
