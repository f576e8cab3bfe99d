/** Chooses what the user sees: signing in, finding a company, or the company's app for their role. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayHost } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { ReadState } from '@/components/States';
import { palette } from '@/constants/palette';
import { OutboxProvider } from '@/context/outbox';
import { useSession } from '@/context/session';
import { useHeldWhileTyping, useOfferOfLostTyping } from '@/hooks/typing';
import { claimPages } from './account/ClaimPage';
import { AfterStart } from './AfterStart';
import { ReturnToCode } from './auth/ReturnToCode';
import { authPages, pagesAfterEndedSignIn } from './auth/stack';
import { linkingFor } from './linking';
import { onboardingPages } from './onboarding/stack';
import { features, MainTabs } from './tabs/MainTabs';
import { WithSideBar } from './tabs/SideBar';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: palette.page,
    primary: palette.active,
    border: palette.hairline,
  },
};
const KEEP_PAGE_TITLE = { enabled: false };

function Pages({ pages, layout, children }) {
  return (
    <NavigationContainer theme={THEME} linking={linkingFor(pages)} documentTitle={KEEP_PAGE_TITLE}>
      <OverlayHost>
        <Stack.Navigator layout={layout} screenOptions={{ headerShown: false }}>
          {pages.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}

function CompanyApp() {
  const { can } = useSession();
  const isAllowed = ({ permission }) => !permission || can(permission);
  const tabs = features.filter(isAllowed);
  const pages = [
    { name: 'Tabs', getComponent: () => MainTabs, path: '', tabs },
    ...tabs.flatMap((tab) => tab.pages ?? []),
  ];
  return (
    <Pages pages={pages.filter(isAllowed)} layout={(props) => <WithSideBar tabs={tabs} {...props} />}>
      <AfterStart>{tabs.map(({ name, Companion }) => Companion && <Companion key={name} />)}</AfterStart>
    </Pages>
  );
}

export function RootNavigator() {
  const { token, signedOutUserId, meRead, user, company, role } = useSession();
  // A new role starts the screens afresh. What it may not see goes at once, whether or not that has to wait.
  const drawnRole = useHeldWhileTyping(role);
  useOfferOfLostTyping();
  if (!token) {
    return (
      <Pages pages={signedOutUserId ? pagesAfterEndedSignIn : authPages}>
        <ReturnToCode />
      </Pages>
    );
  }
  if (!user) {
    return (
      <Screen>
        <ReadState read={meRead} />
      </Screen>
    );
  }
  if (user.needsClaim) return <Pages pages={claimPages} />;
  // The outbox stands outside the company: a removed member still has their unsent work.
  return (
    <OutboxProvider>
      {company ? <CompanyApp key={`${company.id} ${drawnRole}`} /> : <Pages pages={onboardingPages} />}
    </OutboxProvider>
  );
}
