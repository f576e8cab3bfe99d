/** A record's state in a word, with an icon so that colour is never the only sign. */
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { radius, space } from '@/constants/sizes';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Tag({ label, tone = 'secondary', icon }) {
  return (
    <Row style={styles.room}>
      <Row gap="xs" style={[styles.tag, { borderColor: palette[tone] }]}>
        {icon && <Icon name={icon} size="small" tone={tone} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  room: { maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    minHeight: space.xl,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: palette.page,
  },
});
