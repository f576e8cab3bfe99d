export const TimesheetsTab = () => null;
