/** What each role may do. The server enforces it, and the app hides what would be refused. */
import { ROLES } from './choices.js';

const MANAGERS = ['owner', 'manager'];
const OWNER = ['owner'];

export const PERMISSIONS = {
  readCompany: ROLES,
  readProjects: ROLES,
  submitReports: ROLES,
  uploadFiles: ROLES,
  readNotifications: ROLES,

  seeMoney: MANAGERS,
  seeAllProjects: MANAGERS,
  editProjects: MANAGERS,
  finalizeStages: MANAGERS,
  logCosts: MANAGERS,
  editCrew: MANAGERS,
  markProblemsSeen: MANAGERS,
  issueInvoices: MANAGERS,
  seeTeam: MANAGERS,
  readAuditLog: MANAGERS,

  editCompany: OWNER,
  manageTeam: OWNER,
  reopenStages: OWNER,
  changeOthersRecords: OWNER,
};

/** A verb that does not exist throws, so that a misspelt one can't pass for a refusal. */
export function can(role, verb) {
  if (!PERMISSIONS[verb]) throw new Error(`Unknown permission: ${verb}`);
  return PERMISSIONS[verb].includes(role);
}

/** Reports, expenses, timesheets and invoices are changed by their author, or by the owner. */
export function canChangeRecord({ role, userId }, authorId) {
  return userId === authorId || can(role, 'changeOthersRecords');
}
