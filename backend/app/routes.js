/** Every route of the API, as its feature declares it. http/mount.js explains a declaration. */
import { accountRoutes } from './account/index.js';
import { authRoutes } from './auth/index.js';
import { cashRoutes } from './cash/index.js';
import { changeOrderRoutes } from './changeOrders/index.js';
import { commitmentRoutes } from './commitments/index.js';
import { companyRoutes } from './company/index.js';
import { costRoutes } from './costs/index.js';
import { crewRoutes } from './crew/index.js';
import { dashboardRoutes } from './dashboard/index.js';
import { diaryRoutes } from './diary/index.js';
import { expenseRoutes } from './expenses/index.js';
import { healthRoutes } from './health.js';
import { importRoutes } from './imports/index.js';
import { invoiceRoutes } from './invoices/index.js';
import { logRoutes } from './log/index.js';
import { mediaRoutes } from './media/index.js';
import { monthEndRoutes } from './monthEnd/index.js';
import { notificationRoutes } from './notifications/index.js';
import { withDescription } from './openapi/index.js';
import { paymentRoutes } from './payments/index.js';
import { progressRoutes } from './progress/index.js';
import { projectRoutes } from './projects/index.js';
import { reportRoutes } from './reports/index.js';
import { stageRoutes } from './stages/index.js';
import { storageRoutes } from './storage/index.js';
import { teamRoutes } from './team/index.js';
import { timesheetRoutes } from './timesheets/index.js';

export const ROUTES = withDescription([
  ...healthRoutes,
  ...storageRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...companyRoutes,
  ...teamRoutes,
  ...projectRoutes,
  ...stageRoutes,
  ...reportRoutes,
  ...diaryRoutes,
  ...progressRoutes,
  ...mediaRoutes,
  ...expenseRoutes,
  ...timesheetRoutes,
  ...crewRoutes,
  ...commitmentRoutes,
  ...changeOrderRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...cashRoutes,
  ...costRoutes,
  ...importRoutes,
  ...dashboardRoutes,
  ...monthEndRoutes,
  ...notificationRoutes,
  ...logRoutes,
]);
