/** Opens a notification's record, or says that it is gone. Either way the notification is then read. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { allQuery } from '@/services/cache/queries';
import { showToast } from '@/services/toast';
import { stageListOf } from '../reads';
import { MEMBER_LIST } from '../team/reads';
import { noteUnexpected, useWrites } from '../writes';
import { isKnownType } from './wording';
import { NOTIFICATIONS } from './writes';

/** The page that shows the record, and the list that holds it if it has no page of its own to say that it is gone. */
function targetOf({ type, targetId, projectId, stageId }) {
  if (type === 'report_submitted') return { page: ['ReportDetail', { reportId: targetId }] };
  if (type === 'member_joined') return { page: ['Team'], list: MEMBER_LIST };
  if (!stageId) return { page: ['Project', { projectId, screen: 'Overview' }] };
  return {
    page: ['Project', { projectId, screen: 'Stages', params: { stageId } }],
    list: stageListOf(projectId),
  };
}

export function useOpenNotification() {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const notifications = useWrites(NOTIFICATIONS);

  const isGone = (id, [path, params]) =>
    queryClient.fetchQuery(allQuery(api, path, params, { staleTime: 0 })).then(
      (records) => !records.some((record) => record.id === id),
      // The list goes with its project. Any other failure is shown by the page, which reads the same list.
      (error) => error.status === 404,
    );

  async function showRecord(notification) {
    const { page, list } = targetOf(notification);
    // The page opens at once on what the device holds, however weak the signal.
    // It opens on top: in place of another project's page, it would take a half-typed form with it.
    navigation.dispatch(StackActions.push(...page));
    if (list && (await isGone(notification.targetId, list))) showToast({ text: t('feed.gone') });
  }

  return async (notification) => {
    const { id, readAt } = notification;
    if (isKnownType(notification)) await showRecord(notification);
    if (!readAt) await notifications.act(id, 'read').catch(noteUnexpected);
  };
}
