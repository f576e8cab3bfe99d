/** The system's scheduler, which only notes what it is asked to run. */
export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = jest.fn(async () => {});
