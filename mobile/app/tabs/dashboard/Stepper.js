/** ‹ period ›. An arrow with no handler is switched off. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';

export function Stepper({ label, onEarlier, onLater }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.row}>
      <IconButton icon="chevron-back" label={t('charts.earlier')} disabled={!onEarlier} onPress={onEarlier} />
      <Text variant="label" align="center" aria-live="polite">
        {label}
      </Text>
      <IconButton icon="chevron-forward" label={t('charts.later')} disabled={!onLater} onPress={onLater} />
    </Row>
  );
}

// The arrows' touch targets reach into the room around them, so the row is no taller than a heading.
const styles = StyleSheet.create({
  row: { flexShrink: 1, marginHorizontal: -space.lg, marginVertical: -space.sm },
});
