export const ExpensesTab = () => null;
