/** One sentence of the outlook, with a mark for which way it points. */
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row, Stack, useIsTextLarge } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/palette';
import { space, target } from '@/constants/sizes';

const MARKS = {
  over: { name: 'arrow-up', tone: 'red' },
  under: { name: 'arrow-down', tone: 'green' },
  doubt: { name: 'help-circle-outline', tone: 'amber' },
};

export const Remark = ({ mark, text, children }) => (
  <Row>
    <Icon {...MARKS[mark]} />
    <Stack grow>
      <Text variant="small">{text}</Text>
    </Stack>
    {children}
  </Row>
);

/** A remark as a row of a list. With `onPress` it is a button. */
export function RemarkRow({ mark, text, onPress }) {
  const hasRoom = !useIsTextLarge();
  const Box = onPress ? Touchable : View;
  return (
    <Box style={styles.row} {...(onPress && { onPress, label: text })}>
      <Remark mark={mark} text={text}>
        {onPress && hasRoom && <Icon name="chevron-forward" size="small" tone="secondary" />}
      </Remark>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.normal,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.track,
  },
});
