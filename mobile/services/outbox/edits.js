/** An item's edits, each a request whose `body` is as `editBetween` gives it, laid on a record or taken off it. */
import { mergeEdit } from '../../../rules/index.js';

export const editsAmong = (requests) => requests.filter(({ type }) => type === 'edit');

/** An edit from release 1.0.0 may have no `before`. It then holds whole fields and whole lists. */
export const isWhole = ({ body }) => !body.before;

function lay(record, request) {
  return { ...record, ...(isWhole(request) ? request.body : mergeEdit(record, request.body).changes) };
}

function takeOff(record, request) {
  if (isWhole(request)) return record;
  const { before, ...after } = request.body;
  return lay(record, { body: { ...before, before: after } });
}

export const withEdits = (record, requests) => editsAmong(requests).reduce(lay, record);

export const withoutEdits = (record, requests) => editsAmong(requests).reduceRight(takeOff, record);
