export const StagesTab = () => null;
