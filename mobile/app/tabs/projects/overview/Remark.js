/** One sentence of the outlook, with a mark for which way it points. With `onPress` it is a button. */
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { target } from '@/constants/sizes';

const MARKS = {
  over: { name: 'arrow-up', tone: 'red' },
  under: { name: 'arrow-down', tone: 'green' },
  doubt: { name: 'help-circle-outline', tone: 'amber' },
};

export function Remark({ mark, text, onPress }) {
  const line = (
    <Row align="flex-start">
      <Icon {...MARKS[mark]} />
      <Text variant="small">{text}</Text>
    </Row>
  );
  if (!onPress) return line;
  return (
    <Touchable label={text} style={styles.tappable} onPress={onPress}>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({ tappable: { minHeight: target.normal, justifyContent: 'center' } });
