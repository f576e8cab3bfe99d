/** The system's calendar: a host element on iOS and a call on Android. A test picks a day through their props. */
export default 'DateTimePicker';
export const DateTimePickerAndroid = { open: jest.fn() };
