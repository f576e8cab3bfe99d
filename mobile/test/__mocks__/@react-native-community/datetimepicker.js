/** A host element, so that a test can read its props and pick a day through them. */
export default 'DateTimePicker';
