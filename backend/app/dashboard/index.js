/** The company's figures, read from the running totals. */
export const dashboardRoutes = [];
