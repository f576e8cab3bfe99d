export const ProjectTeamTab = () => null;
