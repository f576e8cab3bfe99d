/** What only the office opens. Nothing else imports these, so that a browser gets them as one later file. */
export { AllCostsPage } from '../tabs/company/AllCostsPage';
export { AllReportsPage } from '../tabs/company/AllReportsPage';
export { MonthEndPage } from '../tabs/company/MonthEndPage';
export { CashSheet } from '../tabs/dashboard/cash/CashSheet';
export { ChangesSheet } from '../tabs/projects/changes/ChangesSheet';
export { StageChanges } from '../tabs/projects/changes/StageChanges';
export { ExpensesTab } from '../tabs/projects/costs/ExpensesTab';
export { QueuedEntrySheet } from '../tabs/projects/costs/QueuedCosts';
export { TimesheetsTab } from '../tabs/projects/costs/TimesheetsTab';
export { InvoicesTab } from '../tabs/projects/invoices/InvoicesTab';
export { FirmTermsSheet } from '../tabs/projects/invoices/TermsSheets';
export { OverviewTab } from '../tabs/projects/overview/OverviewTab';
export { DiarySheet } from '../tabs/projects/reports/DiarySheet';
export { OwnFigure } from '../tabs/projects/stages/OwnFigure';
export { ProjectTeamTab } from '../tabs/projects/team/ProjectTeamTab';
export { CrewListScreen } from '../tabs/settings/crew/CrewListScreen';
export { TeamPage } from '../tabs/team/TeamPage';
