export const ProjectActions = () => null;
