/** The Projects tab, and the pages that belong with it. */
import { OfficeAhead, officeScreen } from '../../office';
import { ProjectPage, projectTabs } from './ProjectPage';
import { ProjectsList } from './ProjectsList';

export const projectsTab = {
  name: 'Projects',
  path: 'projects',
  labelKey: 'tabs.projects',
  icon: 'building',
  getComponent: () => ProjectsList,
  Companion: OfficeAhead,
  pages: [
    { name: 'Project', path: 'projects/:projectId', getComponent: () => ProjectPage, tabs: projectTabs },
    {
      name: 'Team',
      path: 'team',
      getComponent: () => officeScreen('TeamPage'),
      permission: 'seeTeam',
      under: 'Settings',
    },
  ],
};
