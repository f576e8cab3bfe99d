export const OutboxProvider = ({ children }) => children;
export const useUnsentCount = () => 0;
