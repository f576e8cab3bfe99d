/**
 * What the route walk sends, and who should get through. It is written apart from the routes' own permissions so
 * that it can disagree with them. A route that is not listed is for managers, and must need no body.
 *
 *   who       anyone, users, members, managers or owner
 *   id        the record that `:id` stands for, if not the one that the path's first word names
 *   body      and `query`: functions of the planted site
 *   form      makes an upload in place of a body
 *   answer    the status for those who get through, or for some by name, if it is a refusal all the same
 *   ignoresIds  true if the route stores nothing and never looks at the ids in its body
 *   namesNoOtherRecord  true if the only id in its body is that of the edit
 *   people    true if the route ends a sign-in or a membership, so that the walk needs new people afterwards
 */
import { randomUUID } from 'node:crypto';

import { PASSWORD, pdf, sheetForm, today, uploadForm } from '../support/index.js';

const newEmail = () => `${randomUUID()}@example.test`;
const priced = { name: 'New', contractValue: 10, budget: 10 };
const place = ({ ids }) => ({ projectId: ids.project, stageId: ids.stage });
const reportLines = ({ ids }) => ({
  projectId: ids.project,
  progress: [{ stageId: ids.stage, newPct: 50 }],
  costs: [{ stageId: ids.stage, description: 'Sand', amount: '12.34', receiptId: randomUUID() }],
  crew: [{ stageId: ids.stage, workerName: 'Zebrawood', hours: 8 }],
});
const shift = (fields) => ({ id: randomUUID(), workerName: 'Dan', hours: 20, hourlyRate: 10, ...fields });
const crew = (site) => ({
  ...place(site),
  date: today(),
  workers: [shift(), shift({ stageId: site.ids.stage, workerName: 'Ion' })],
});

export const SAMPLES = {
  'GET /health': { who: 'anyone' },
  'GET /storage': { who: 'owner' },
  'DELETE /storage/restore-notice': { who: 'owner' },
  'GET /openapi.json': { who: 'anyone' },
  'POST /auth/signup': {
    who: 'anyone',
    body: () => ({ email: newEmail(), password: PASSWORD, displayName: 'New' }),
  },
  'POST /auth/login': { who: 'anyone', answer: 401, body: () => ({ email: newEmail(), password: PASSWORD }) },
  'POST /auth/code/request': { who: 'anyone', body: () => ({ email: newEmail() }) },
  'POST /auth/code/verify': {
    who: 'anyone',
    answer: 401,
    body: () => ({ email: newEmail(), code: '123456' }),
  },
  'POST /auth/logout': { who: 'users', people: true },
  'GET /me': { who: 'users' },
  'PATCH /me': { who: 'users', body: () => ({ language: 'fr' }) },
  'DELETE /me': {
    who: 'users',
    people: true,
    answer: { owner: 422, stranger: 422 },
    body: () => ({ currentPassword: PASSWORD }),
  },
  'POST /me/code': { who: 'users' },
  'POST /me/claim': { who: 'users', body: () => ({ isMine: true }) },
  'GET /me/sessions': { who: 'users' },
  'DELETE /me/sessions/:id': { who: 'users', id: 'user', answer: 404 },
  'POST /members/:id/sign-out': { who: 'owner', people: true },

  'POST /company': { who: 'users', answer: 422, body: () => ({ name: 'New', currency: 'XXX' }) },
  'GET /new-companies': { who: 'users' },
  'GET /company': { who: 'members' },
  'PATCH /company': { who: 'owner', body: () => ({ currency: 'EUR' }) },
  'PATCH /members/:id': { who: 'owner', body: () => ({ role: 'field' }) },
  'DELETE /members/:id': { who: 'owner', people: true },
  'POST /invites': { who: 'owner', body: () => ({ email: newEmail(), role: 'field' }) },
  'DELETE /invites/:id': { who: 'owner' },
  'POST /invites/accept': { who: 'users', answer: 422, body: () => ({ code: '000000' }) },

  'POST /projects': {
    body: ({ ids }) => ({ ...priced, startDate: today(), assignedUserIds: [ids.user] }),
    answer: { stranger: 422 },
  },
  'GET /projects': { who: 'members' },
  'GET /projects/:id': { who: 'members' },
  'PATCH /projects/:id': { body: ({ ids }) => ({ assignedUserIds: [ids.user] }) },
  'DELETE /projects/:id': { query: ({ name }) => ({ confirmName: name }), answer: { manager: 403 } },

  'POST /stages': { body: ({ ids }) => ({ ...priced, projectId: ids.project }) },
  'GET /stages': { who: 'members' },
  'GET /stages/:id': { who: 'members' },
  'PATCH /stages/:id': { body: ({ ids }) => ({ projectId: ids.project, order: 2 }) },
  'DELETE /stages/:id': { id: 'emptyStage' },
  'POST /stages/:id/finalize': { body: () => ({}) },
  'POST /stages/:id/reopen': { who: 'owner', body: () => ({ mistake: true }) },

  'POST /reports': { who: 'members', body: (site) => site.report(reportLines(site)) },
  'GET /reports': { who: 'members' },
  'GET /reports/:id': { who: 'members', id: 'managersReport' },
  'PATCH /reports/:id': { who: 'members', body: reportLines },
  'DELETE /reports/:id': { who: 'members' },
  'POST /reports/:id/seen': {},
  'GET /reports/:id/diary.pdf': { who: 'members', id: 'managersReport' },
  'GET /projects/:id/diary.pdf': { who: 'members' },
  'GET /progress': { who: 'members', query: ({ ids }) => ({ projectId: ids.project }) },

  'POST /media': { who: 'members', form: () => uploadForm(pdf()) },
  'GET /media/:id': { id: 'bill' },
  'GET /media/:id/thumb': { who: 'members', id: 'photo' },

  'POST /expenses': {
    body: ({ expense, ids }) =>
      expense({ attachmentIds: [ids.bill], costLineId: ids.costLine, commitmentId: ids.commitment }),
  },
  'PATCH /expenses/:id': { body: (site) => ({ ...place(site), attachmentIds: [site.ids.bill] }) },
  'GET /expenses/same-invoice': { query: () => ({ supplier: 'Zebrawood', invoiceNo: 'A1' }) },
  'POST /timesheets': { body: (site) => site.timesheet() },
  'PATCH /timesheets/:id': { body: place },
  'POST /timesheets/crew': { body: crew },
  'POST /timesheets/long-days': {
    body: (site) => ({ ...crew(site), workers: [shift({ workerName: site.name })] }),
    ignoresIds: true,
  },
  'GET /timesheets/last-crew': { query: ({ ids }) => ({ projectId: ids.project }) },
  'POST /crew': { body: () => ({ name: randomUUID(), dayRate: 175 }) },
  'GET /crew': { who: 'members' },
  'PATCH /crew/:id': { body: () => ({ hourlyRate: '7319.73' }), namesNoOtherRecord: true },
  'GET /projects/:id/crew': { who: 'members' },
  'POST /commitments': { body: ({ commitment, ids }) => commitment({ attachmentIds: [ids.bill] }) },
  'PATCH /commitments/:id': { body: place },
  'POST /change-orders': { body: (site) => site.changeOrder({ ...place(site), status: 'approved' }) },
  'PATCH /change-orders/:id': { body: ({ ids }) => ({ projectId: ids.project, attachmentIds: [ids.bill] }) },
  'POST /invoices': { body: (site) => site.invoice({ number: randomUUID() }) },
  'PATCH /invoices/:id': { body: place },
  'GET /invoices/standing': { query: ({ ids }) => ({ projectId: ids.project }) },
  'POST /payments': { body: ({ ids }) => ({ invoiceId: ids.invoice, date: today(), amount: 1 }) },
  'PATCH /payments/:id': { body: ({ ids }) => ({ invoiceId: ids.creditsInvoice, amount: 2 }) },
  'POST /imports/preview': { form: () => sheetForm('Roof\t100', { kind: 'stages' }) },
  'POST /imports': {
    body: (site) => ({
      id: randomUUID(),
      ...place(site),
      kind: 'costs',
      rows: [{ date: today(), amount: 10, stageId: site.ids.stage }],
    }),
  },
  'PATCH /opening-bills/:id': { body: () => ({ amount: 10 }) },
  'GET /costs/months': { query: ({ ids }) => ({ projectId: ids.project }) },
  'GET /month-end': { query: () => ({ month: today().slice(0, 7) }) },
  'GET /month-end.xlsx': { query: () => ({ month: today().slice(0, 7) }) },
  'GET /dashboard/breakdown': { query: () => ({ month: today().slice(0, 7) }) },

  'GET /notifications': { who: 'members' },
  'POST /notifications/:id/read': { who: 'owner' },
  'POST /notifications/read-all': { who: 'members' },
};
