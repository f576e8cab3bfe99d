/** Fields and options that several kinds have. */
import { CURRENCIES, STAGE_STATUSES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { LIMITS } from '../records/limits.js';
import { searchKey } from '../records/searchKey.js';
import { choice, ID, INSTANT, listOf, NUMBER, optional, TEXT } from '../records/types.js';

export const STAMP = { id: ID, createdBy: ID, createdAt: INSTANT };

export const STAGE_NAME = { stageName: optional(TEXT), stageStatus: optional(choice(STAGE_STATUSES)) };

/** In the answer to an edit: when it was first applied, and the colleagues' values that it overwrote. */
export const REPLACED = { replaced: listOf({ type: 'object' }), editedAt: INSTANT };

export const FILE = shape({
  mediaId: ID,
  thumbUrl: optional(TEXT),
  fullUrl: TEXT,
  fileName: TEXT,
  contentType: TEXT,
  bytes: NUMBER,
});

export const ATTACHMENT_IDS = listOf(ID, LIMITS.attachmentsPerExpense, (id) => id);
export const ATTACHMENTS = listOf(FILE);
export const OFFICE_FILES = { field: 'attachmentIds', seenBy: 'managers' };

/** One page of a list, with `more` figures about all of it. */
export const pageShape = (item, more) =>
  shape({ items: listOf(item), next: optional(TEXT), ...more }, ['items', 'next']);

/** The currency in which a request's amounts were typed. Any but the company's is refused, never relabelled. */
export const TYPED_IN = { currency: rules.optional(rules.choice(CURRENCIES)) };

export const yesOrNo = () => rules.optional(rules.flag());

/** With it, an attachment may be uploaded after its record. */
export const FILES_MAY_FOLLOW = { filesFollow: yesOrNo() };

/** Expenses, timesheets and reports' cost lines share one table, so that the costs are one indexed list. */
export const COST = {
  table: 'costs',
  sharesTable: true,
  isMoney: true,
  share: ({ kind, category, counted }) => ({
    expenses: counted,
    [category]: counted,
    timesheets: kind === 'timesheet' ? counted : 0,
  }),
};

/** `counted` is what a cost adds to the totals. */
export const COST_COLUMNS = ['companyId', 'kind', 'counted', 'searchText'];

/** A search looks in every text that was typed into the record. */
export function searchTextOf({ sent }, row) {
  const texts = Object.keys(sent).filter((name) => sent[name].type === 'text' && row[name]);
  return searchKey(texts.map((name) => row[name]).join(' '));
}
