/**
 * The tab bar. Each feature's stack.js describes its tab: `name`, `path`, `labelKey`, `icon` and `getComponent`,
 * and perhaps a `permission`, `useBadge`, more `pages`, and a `Companion` that runs for as long as the app does.
 * A screen is named inside a function so that its code runs only when it is opened.
 */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '@/components/Layout';
import { tabLayout } from '@/components/tabLayout';
import { palette } from '@/constants/palette';
import { TAB_BAR_HEIGHT, width } from '@/constants/sizes';
import { useSession } from '@/context/session';
import { dashboardTab } from './dashboard/stack';
import { notificationsTab } from './notifications/stack';
import { projectsTab } from './projects/stack';
import { reportTab } from './report/stack';
import { settingsTab } from './settings/stack';
import { TabButton } from './TabButton';

export const features = [dashboardTab, projectsTab, reportTab, notificationsTab, settingsTab];

const Tabs = createBottomTabNavigator();

function TabBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  if (useIsDesk()) return null;
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            feature={features.find((feature) => feature.name === name)}
            isActive={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

export const firstTabOf = (can) => (can(dashboardTab.permission) ? dashboardTab : reportTab).name;

export function MainTabs() {
  const { can } = useSession();
  return (
    <Tabs.Navigator
      initialRouteName={firstTabOf(can)}
      backBehavior="initialRoute"
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {features
        .filter(({ permission }) => !permission || can(permission))
        .map(({ name, getComponent }) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: width.tablet, minHeight: TAB_BAR_HEIGHT },
});
