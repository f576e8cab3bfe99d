/** What stands in for data: loading, failed, out of date, or none yet. */
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';
import { useErrorText } from '@/context/errorText';
import { useFormat } from '@/context/format';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={palette.active}
      aria-label={t('common.loading')}
      style={styles.box}
    />
  );
}

/** One line of guidance, and a button when `actionLabel` is given. */
export function EmptyState({ icon, text, actionLabel, onAction, actionKind, children }) {
  return (
    <Stack gap="lg" style={styles.box}>
      {icon && <Icon name={icon} size="large" tone="secondary" />}
      <Text tone="secondary" align="center">
        {text}
      </Text>
      {Boolean(actionLabel) && <Button label={actionLabel} kind={actionKind} onPress={onAction} />}
      {children}
    </Stack>
  );
}

/** Calls `children(data)` once the read has data, and until then shows why it has none. */
export function ReadState({ read, children }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (read.data !== undefined) return children(read.data);
  if (!read.error) return <Loading />;
  const isOffline = read.error.kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      text={isOffline ? t('common.notOnDevice') : errorText(read.error)}
      actionLabel={read.error.kind === 'refused' ? null : t('common.retry')}
      actionKind="outline"
      onAction={() => read.refetch()}
    />
  );
}

/** Says how old the data is, when the last try to refresh it failed. */
export function StaleNotice({ read }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (read.data === undefined || !read.error) return null;
  const time = format.instant(new Date(read.dataUpdatedAt).toISOString());
  return <Notice kind="warning" icon="cloud-offline" text={t('common.stale', { time })} />;
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
});
