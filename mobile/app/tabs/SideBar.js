/** At a desk the main tabs stand to the left of every page, a project's included. */
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack, useIsDesk } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { space, width } from '@/constants/sizes';
import { useSession } from '@/context/session';
import { firstTabOf } from './MainTabs';
import { TabButton } from './TabButton';

/** A page counts under the tab that lists it, or the one that it names as `under`. So do the pages that it leads to. */
function tabInUse(tabs, [home, opened]) {
  if (!opened) return getFocusedRouteNameFromRoute(home);
  const pages = tabs.flatMap(({ name, pages = [] }) => pages.map((page) => ({ under: name, ...page })));
  return pages.find(({ name }) => name === opened.name).under;
}

function SideBar({ tabs, state, navigation }) {
  const { can, company } = useSession();
  const { top, left } = useSafeAreaInsets();
  const active = tabInUse(tabs, state.routes) ?? firstTabOf(can);
  return (
    <View role="navigation" style={[styles.bar, { paddingTop: top, marginLeft: left }]}>
      <Text variant="heading" role="none" tone="forest" numberOfLines={3} style={styles.company}>
        {company.name}
      </Text>
      <Stack role="tablist" aria-orientation="vertical" gap="xs">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            atSide
            feature={tab}
            isActive={tab.name === active}
            onPress={() => navigation.popTo('Tabs', { screen: tab.name })}
          />
        ))}
      </Stack>
    </View>
  );
}

/** The root navigator's `layout`. */
export function WithSideBar({ children, ...props }) {
  return (
    <Row gap="none" align="stretch" style={styles.fill}>
      {useIsDesk() && <SideBar {...props} />}
      <Stack gap="none" grow>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    width: width.sideBar,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  company: { flexShrink: 0, paddingHorizontal: space.md, paddingVertical: space.lg + space.xs },
});
