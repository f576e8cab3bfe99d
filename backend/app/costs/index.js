/** The ledger: expenses, timesheets and cost lines as one list. */
export const costRoutes = [];
