/** The system's share sheet. */
export const shareAsync = jest.fn(async () => {});
