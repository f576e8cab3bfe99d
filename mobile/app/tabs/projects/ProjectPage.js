/** One project, with its tabs in a row that scrolls sideways. A field worker gets only Stages and Reports. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ReadState } from '@/components/States';
import { tabLayout } from '@/components/tabLayout';
import { useSession } from '@/context/session';
import { useProject } from '@/hooks/reads';
import { officeScreen } from '../../office';
import { ProjectActions } from './ProjectActions';
import { ReportsTab } from './reports/ReportsTab';
import { StagesTab } from './stages/StagesTab';
import { TabStrip } from './TabStrip';

export const projectTabs = [
  {
    name: 'Overview',
    path: 'overview',
    labelKey: 'tabs.overview',
    Tab: officeScreen('OverviewTab'),
    permission: 'seeMoney',
  },
  { name: 'Stages', path: 'stages', labelKey: 'tabs.stages', Tab: StagesTab, permission: 'readProjects' },
  { name: 'Reports', path: 'reports', labelKey: 'tabs.reports', Tab: ReportsTab, permission: 'readProjects' },
  {
    name: 'Expenses',
    path: 'expenses',
    labelKey: 'tabs.expenses',
    Tab: officeScreen('ExpensesTab'),
    permission: 'logCosts',
  },
  {
    name: 'Timesheets',
    path: 'timesheets',
    labelKey: 'tabs.timesheets',
    Tab: officeScreen('TimesheetsTab'),
    permission: 'logCosts',
  },
  {
    name: 'Invoices',
    path: 'invoices',
    labelKey: 'tabs.invoices',
    Tab: officeScreen('InvoicesTab'),
    permission: 'issueInvoices',
  },
  {
    name: 'ProjectTeam',
    path: 'team',
    labelKey: 'tabs.team',
    Tab: officeScreen('ProjectTeamTab'),
    permission: 'editProjects',
  },
];

const Tabs = createBottomTabNavigator();

function ProjectTabs({ project }) {
  const { t } = useTranslation();
  const { can } = useSession();
  const tabs = projectTabs.filter(({ permission }) => can(permission));
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => (
        <TabStrip
          labels={tabs.map(({ labelKey }) => t(labelKey))}
          activeIndex={state.index}
          onSelect={(index) => navigation.navigate(tabs[index].name)}
        />
      )}
    >
      {tabs.map(({ name, Tab }) => (
        <Tabs.Screen key={name} name={name}>
          {(props) => <Tab project={project} {...props} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function ProjectPage({ route, navigation }) {
  const read = useProject(route.params.projectId);
  const project = read.data;
  return (
    <Screen
      wide
      title={project?.name}
      subtitle={project?.client}
      onBack={navigation.goBack}
      actions={project && <ProjectActions project={project} />}
    >
      <ReadState read={read}>{() => <ProjectTabs key={project.id} project={project} />}</ReadState>
    </Screen>
  );
}
