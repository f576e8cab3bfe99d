/** Opens a notification's record, or says that it is gone. Either way the notification is then read. */
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { allQuery } from '@/services/cache/queries';
import { FEED_PATH } from '@/services/push/feed';
import { showToast } from '@/services/toast';
import { noteUnexpected, useSend } from '../writes';

/** The page that shows the record, and the list in which it is found. A report's page says itself if it is gone. */
function targetOf({ type, targetId, projectId, stageId }) {
  if (type === 'report_submitted') return { page: ['ReportDetail', { reportId: targetId }] };
  if (type === 'member_joined') return { page: ['Team'], list: ['/members'] };
  if (!stageId) return { page: ['Project', { projectId, screen: 'Overview' }], list: ['/projects'] };
  return {
    page: ['Project', { projectId, screen: 'Stages', params: { stageId } }],
    list: ['/stages', { projectId }],
  };
}

export function useOpenNotification() {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const send = useSend();

  /** With no answer from the server, the page opens on what the device holds. */
  async function isGone(id, [path, params]) {
    const query = allQuery(api, path, params, { staleTime: 0 });
    const isIn = (records) => records?.some((record) => record.id === id);
    const kept = queryClient.getQueryState(query.queryKey);
    if (isIn(kept?.data) && !kept.isInvalidated) return false;
    return queryClient.fetchQuery(query).then(
      (records) => !isIn(records),
      (error) => error.kind === 'refused',
    );
  }

  return async (notification) => {
    const { id, targetId, readAt } = notification;
    const { page, list } = targetOf(notification);
    if (list && (await isGone(targetId, list))) showToast({ text: t('feed.gone') });
    else navigation.navigate(...page);
    if (!readAt) await send('POST', `${FEED_PATH}/${id}/read`, {}).catch(noteUnexpected);
  };
}
