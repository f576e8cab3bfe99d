import { ProjectPage, projectTabs } from './ProjectPage';

export const projectsTab = {
  name: 'Projects',
  path: 'projects',
  labelKey: 'tabs.projects',
  icon: 'building',
  Home: () => null,
  pages: [{ name: 'Project', path: 'projects/:projectId', component: ProjectPage, tabs: projectTabs }],
};
