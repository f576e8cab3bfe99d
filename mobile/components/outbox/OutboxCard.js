/** One item of the outbox: its state, its files, the reason it is held up, and what can be done about it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, target } from '@/constants/sizes';
import { useCostWords } from '@/context/costWords';
import { useFormat } from '@/context/format';
import { useSyncState } from '@/context/outbox';
import { useReportWords } from '@/context/reportWords';
import { hasNews, isOnlyResending } from '@/services/outbox/items';
import { fileIdsOf } from '@/services/outbox/kinds';
import { reportOfItem } from '@/services/outbox/views';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { ReportSummary } from '../reports/ReportSummary';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SYNC_LOOKS, SyncTag } from './SyncTag';

const INTENT_KEYS = { edit: 'outbox.isEdit', delete: 'outbox.isDeletion' };

/** `act` comes from useOutboxActions. `onOpen` and `onEdit` are left out where the user has no page or form for it. */
export function OutboxCard({ item, act, onOpen, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reportWords = useReportWords();
  const costWords = useCostWords();
  const state = useSyncState(item);
  const { record, labels, intent, unsentFileIds, refusedFiles } = item;
  const isReport = item.kind === 'report';
  const news = isReport ? reportWords.news({ item, notices: item.notices }) : costWords.news(item);
  const cost = !isReport && costWords.summary(item);
  const title = cost ? cost.title : labels.siteName;

  const total = intent === 'delete' ? 0 : fileIdsOf(item).length;
  const sent = total - unsentFileIds.length - refusedFiles.length;
  const isPartlySent = sent > 0 && sent < total;
  const details = [
    format.day(record.date),
    cost && labels.siteName,
    cost && labels.stageName,
    INTENT_KEYS[intent] && t(INTENT_KEYS[intent]),
    item.isResent && t('outbox.isResent'),
    isReport && isPartlySent
      ? t('outbox.photosSent', { number: sent, total })
      : total > 0 &&
        (isReport ? t('photos.count', { count: total }) : t('attachments.count', { number: total })),
  ];

  const isSynced = state === 'synced';
  const isStuck = state === 'failed' || state === 'refused';
  const isChangeable = !isSynced && intent !== 'delete' && !isOnlyResending(item);
  const isIncomplete = state === 'incomplete';
  const actions = [
    state === 'asking' && { label: t('costs.saveAnyway'), onPress: () => act.insist(item), kind: 'dark' },
    !isSynced &&
      state !== 'asking' && {
        label: t('outbox.retry'),
        onPress: () => act.retry(item),
        kind: state === 'failed' ? 'dark' : 'outline',
      },
    isChangeable && onEdit && { label: t('common.edit'), onPress: onEdit },
    isChangeable && isStuck && isReport && { label: t('outbox.share'), onPress: () => act.share(item) },
    isIncomplete && {
      label: t(isReport ? 'outbox.leaveOut' : 'attachments.leaveOut', { count: refusedFiles.length }),
      onPress: () => act.leaveOutFiles(item),
    },
    isChangeable &&
      !isIncomplete && { label: t('common.discard'), onPress: () => act.discard(item), kind: 'danger' },
    hasNews(item) && { label: t('common.dismiss'), onPress: () => act.discard(item) },
  ].filter(Boolean);

  const Heading = onOpen && intent !== 'delete' ? Touchable : Stack;
  return (
    <Card fill={SYNC_LOOKS[state].fill} role="group" aria-label={title}>
      <Heading onPress={onOpen} style={styles.heading}>
        <Row spread wrap>
          <Text variant="strong">{title}</Text>
          <SyncTag state={state} />
        </Row>
        <Text variant="small" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {cost ? <Text variant="strong">{cost.amount}</Text> : <ReportSummary report={reportOfItem(item)} />}
      </Heading>
      {news.map((line) => (
        <Text key={line} variant="label" tone={isStuck ? 'red' : 'amber'}>
          {line}
        </Text>
      ))}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button
              key={action.label}
              kind="outline"
              size={isReport ? 'glove' : undefined}
              style={styles.action}
              {...action}
            />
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
