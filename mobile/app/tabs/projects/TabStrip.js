/** A row of tabs that scrolls sideways and keeps the active one in view. */
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsDesk } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/palette';
import { space, target, width } from '@/constants/sizes';

export function TabStrip({ labels, activeIndex, onSelect }) {
  const scroller = useRef(null);
  const [widths, setWidths] = useState([]);
  const isDesk = useIsDesk();
  const half = useWindowDimensions().width / 2;
  const middle = widths.slice(0, activeIndex).reduce((sum, each) => sum + each, 0) + widths[activeIndex] / 2;

  useEffect(() => {
    if (middle) scroller.current.scrollTo({ x: Math.max(0, middle - half) });
  }, [middle, half]);

  const measure = (index, { width: measured }) =>
    setWidths((known) => Object.assign([...known], { [index]: measured }));

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={[styles.tabs, !isDesk && styles.centred]}
      >
        {labels.map((label, index) => (
          <Touchable
            key={label}
            role="tab"
            label={label}
            aria-selected={index === activeIndex}
            style={[styles.tab, index === activeIndex && styles.active]}
            onLayout={({ nativeEvent }) => measure(index, nativeEvent.layout)}
            onPress={() => onSelect(index)}
          >
            <Text variant="label" tone={index === activeIndex ? 'link' : 'secondary'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  tabs: { width: '100%' },
  centred: { maxWidth: width.page },
  tab: {
    justifyContent: 'center',
    minHeight: target.normal,
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderColor: palette.clear,
  },
  active: { borderColor: palette.active },
});
