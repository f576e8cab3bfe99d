export const InvoicesTab = () => null;
