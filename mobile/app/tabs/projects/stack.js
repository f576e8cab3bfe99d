/** The Projects tab, and the pages that belong with it. */
import { OfficeAhead, officeScreen } from '../../office';
import { ProjectPage, projectTabs } from './ProjectPage';
import { ProjectsList } from './ProjectsList';

export const projectsTab = {
  name: 'Projects',
  path: 'projects',
  labelKey: 'tabs.projects',
  icon: 'building',
  Home: ProjectsList,
  Companion: OfficeAhead,
  pages: [
    { name: 'Project', path: 'projects/:projectId', component: ProjectPage, tabs: projectTabs },
    {
      name: 'Team',
      path: 'team',
      component: officeScreen('TeamPage'),
      permission: 'seeTeam',
      under: 'Settings',
    },
  ],
};
