/** On a phone the system draws confirmations. */
export const ConfirmHost = () => null;
