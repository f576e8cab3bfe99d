/** One item of the outbox: its state, its photos, the reason it is held up, and what can be done about it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useSyncState } from '@/context/outbox';
import { useReportWords } from '@/context/reportWords';
import { hasNews, isOnlyResending } from '@/services/outbox/items';
import { reportOfItem } from '@/services/outbox/views';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { ReportSummary } from '../reports/ReportSummary';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SYNC_LOOKS, SyncTag } from './SyncTag';

const INTENT_KEYS = { edit: 'outbox.isEdit', delete: 'outbox.isDeletion' };

/** `onOpen` and `onEdit` are left out for a user who has no company, and so no report pages. */
export function OutboxCard({ item, onOpen, onEdit, onRetry, onShare, onLeaveOutPhotos, onDiscard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const state = useSyncState(item);
  const { record: report, labels, intent, unsentFileIds, refusedFiles } = item;

  const total = intent === 'delete' ? 0 : report.photos.length;
  const sent = total - unsentFileIds.length - refusedFiles.length;
  const isPartlySent = sent > 0 && sent < total;
  const details = [
    format.day(report.date),
    INTENT_KEYS[intent] && t(INTENT_KEYS[intent]),
    item.isResent && t('outbox.isResent'),
    isPartlySent
      ? t('outbox.photosSent', { number: sent, total })
      : total > 0 && t('photos.count', { count: total }),
  ];

  const isSynced = state === 'synced';
  const isStuck = state === 'failed' || state === 'refused';
  const isChangeable = !isSynced && intent !== 'delete' && !isOnlyResending(item);
  const isIncomplete = state === 'incomplete';
  const actions = [
    !isSynced && {
      label: t('outbox.retry'),
      onPress: onRetry,
      kind: state === 'failed' ? 'dark' : 'outline',
    },
    isChangeable && onEdit && { label: t('common.edit'), onPress: onEdit },
    isChangeable && isStuck && { label: t('outbox.share'), onPress: onShare },
    isIncomplete && {
      label: t('outbox.leaveOut', { count: refusedFiles.length }),
      onPress: onLeaveOutPhotos,
    },
    isChangeable && !isIncomplete && { label: t('common.discard'), onPress: onDiscard, kind: 'danger' },
    hasNews(item) && { label: t('common.dismiss'), onPress: onDiscard },
  ].filter(Boolean);

  const Heading = onOpen && intent !== 'delete' ? Touchable : Stack;
  return (
    <Card fill={SYNC_LOOKS[state].fill} role="group" aria-label={labels.siteName}>
      <Heading onPress={onOpen} style={styles.heading}>
        <Row spread wrap>
          <Text variant="strong">{labels.siteName}</Text>
          <SyncTag state={state} />
        </Row>
        <Text variant="small" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <ReportSummary report={reportOfItem(item)} />
      </Heading>
      {words.news({ item, notices: item.notices }).map((line) => (
        <Text key={line} variant="label" tone={isStuck ? 'red' : 'amber'}>
          {line}
        </Text>
      ))}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.label} kind="outline" size="glove" style={styles.action} {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, minHeight: target.normal },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
