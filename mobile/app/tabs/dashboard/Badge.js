/** The round sign before a row. Large text needs its room. */
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useIsTextLarge } from '@/components/Layout';
import { pastels } from '@/constants/palette';
import { radius, space } from '@/constants/sizes';

const FILLS = { red: 'red', amber: 'orange', link: 'blue', green: 'green', secondary: 'grey' };

/** How far a badge sets its row's words in. */
export const BADGE_ROOM = space.xxl + space.xs + space.sm;

export function Badge({ icon, tone }) {
  if (useIsTextLarge()) return null;
  return (
    <View style={[styles.badge, { backgroundColor: pastels[FILLS[tone]] }]}>
      <Icon name={icon} tone={tone} size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: space.xxl,
    height: space.xxl,
    marginRight: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
