/** What a member is told. It holds facts for their app to word, and never an amount. */
import { ROLES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import { choice, DAY, FLAG, ID, INSTANT, listOf, NUMBER, optional, TEXT } from '../records/types.js';

const TOLD_TO_ALL = {
  id: ID,
  companyId: ID,
  recipientId: ID,
  type: choice(['report_submitted', 'stage_finalized', 'member_joined', 'budget_alert']),
  targetId: ID,
  projectId: optional(ID),
  projectName: optional(TEXT),
  stageId: optional(ID),
  stageName: optional(TEXT),
  actorName: TEXT,
  readAt: optional(INSTANT),
  createdAt: INSTANT,
};

export const NOTIFICATION = shape(
  {
    ...TOLD_TO_ALL,
    date: DAY,
    role: choice(ROLES),
    level: NUMBER,
    problem: FLAG,
    note: TEXT,
    repeatedNames: listOf(TEXT),
  },
  Object.keys(TOLD_TO_ALL),
);

export const FEED = shape({ items: listOf(NOTIFICATION), next: optional(TEXT), unread: NUMBER }, [
  'items',
  'next',
  'unread',
]);
