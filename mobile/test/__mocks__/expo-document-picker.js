/** The system's file picker. A test says what the user chooses. */
export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
