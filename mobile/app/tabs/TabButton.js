/** A main tab with its badge: the name under the icon in the tab bar, and next to it `atSide`. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FitText } from '@/components/FitText';
import { FontAwesome } from '@/components/glyphs';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, pastels } from '@/constants/palette';
import { iconSize, radius, space, target } from '@/constants/sizes';

const MOST_IN_BADGE = 99;
const useNoBadge = () => 0;

export function TabButton({ feature: { labelKey, icon, useBadge = useNoBadge }, isActive, atSide, onPress }) {
  const { t } = useTranslation();
  const count = useBadge();
  const label = t(labelKey);
  const [activeType, restingType] = atSide ? ['label', 'small'] : ['tag', 'caption'];
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={count ? `${label}, ${count}` : label}
      style={atSide ? [styles.atSide, isActive && styles.chosen] : styles.inBar}
      onPress={onPress}
    >
      <View style={atSide && styles.iconAtSide}>
        <FontAwesome
          name={icon}
          size={iconSize.normal}
          color={isActive ? palette.active : palette.secondary}
          aria-hidden
        />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="tag" tone="onDark" style={styles.count}>
              {count > MOST_IN_BADGE ? `${MOST_IN_BADGE}+` : count}
            </Text>
          </View>
        )}
      </View>
      <FitText
        variant={isActive ? activeType : restingType}
        tone={isActive ? 'link' : 'secondary'}
        align={atSide ? 'left' : 'center'}
      >
        {label}
      </FitText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inBar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs / 2,
  },
  atSide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: target.normal,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: pastels.blue },
  iconAtSide: { width: space.xl, alignItems: 'center' },
  count: { flexShrink: 0 },
  badge: {
    position: 'absolute',
    top: -space.sm,
    left: space.md,
    flexDirection: 'row',
    justifyContent: 'center',
    minWidth: space.lg + space.xs,
    padding: space.xs / 2,
    borderRadius: radius.pill,
    backgroundColor: palette.red,
  },
});
