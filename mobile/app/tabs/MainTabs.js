/**
 * The tab bar. Each feature's stack.js describes its tab: `name`, `path`, `labelKey`, `icon` and `Home`, and
 * perhaps a `permission`, `useBadge`, more `pages`, and a `Companion` that runs for as long as the app does.
 */
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FitText } from '@/components/FitText';
import { tabLayout } from '@/components/tabLayout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/palette';
import { iconSize, radius, space, TAB_BAR_HEIGHT, width } from '@/constants/sizes';
import { useSession } from '@/context/session';
import { dashboardTab } from './dashboard/stack';
import { notificationsTab } from './notifications/stack';
import { projectsTab } from './projects/stack';
import { reportTab } from './report/stack';
import { settingsTab } from './settings/stack';

export const features = [dashboardTab, projectsTab, reportTab, notificationsTab, settingsTab];

const Tabs = createBottomTabNavigator();
const MOST_IN_BADGE = 99;
const useNoBadge = () => 0;

function TabButton({ feature: { labelKey, icon, useBadge = useNoBadge }, isActive, onPress }) {
  const { t } = useTranslation();
  const count = useBadge();
  const label = t(labelKey);
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={count ? `${label}, ${count}` : label}
      style={styles.tab}
      onPress={onPress}
    >
      <View>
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
      <FitText variant={isActive ? 'tag' : 'caption'} tone={isActive ? 'link' : 'secondary'} align="center">
        {label}
      </FitText>
    </Touchable>
  );
}

function TabBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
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

export function MainTabs() {
  const { can } = useSession();
  return (
    <Tabs.Navigator
      initialRouteName={can(dashboardTab.permission) ? dashboardTab.name : reportTab.name}
      backBehavior="initialRoute"
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {features
        .filter(({ permission }) => !permission || can(permission))
        .map(({ name, Home }) => (
          <Tabs.Screen key={name} name={name} component={Home} />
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
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs / 2,
  },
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
