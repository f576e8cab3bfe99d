/** Test data, built through the API of any running server. Each person is a client with `user` and `email`. */
import { randomUUID } from 'node:crypto';

import { clientFor } from './client.js';

export const PASSWORD = 'scaffold-and-mortar';

export const today = () => new Date().toISOString().slice(0, 10);

/** A new user with no company. */
export async function signUp(url, fields = {}) {
  const account = {
    email: `${randomUUID()}@example.test`,
    password: PASSWORD,
    displayName: 'Test User',
    ...fields,
  };
  const { token, user } = await clientFor(url).post('/auth/signup', account);
  return { ...clientFor(url, token), user, email: account.email, password: account.password };
}

/** A new user who has joined the owner's company. `memberId` is the id of the membership. */
export async function hire(owner, role, fields) {
  const person = await signUp(owner.url, fields);
  const { code } = await owner.post('/invites', { email: person.email, role });
  await person.post('/invites/accept', { code });
  const members = await owner.all('/members');
  return { ...person, memberId: members.find((member) => member.userId === person.user.id).id };
}

/** The owner of a new, empty company in EUR with 20% employer tax. */
export async function foundCompany(url, fields = {}) {
  const owner = await signUp(url, { displayName: 'Olga Owner' });
  const company = { name: 'Test Builders', currency: 'EUR', employerTaxPct: 20, ...fields };
  return { ...owner, company: await owner.post('/company', company) };
}

const STAGES = [
  { name: 'Foundations', contractValue: '10000.00', budget: '8000.00' },
  { name: 'Walls', contractValue: '90000.00', budget: '72000.00' },
];

/**
 * A project of 100,000.00 with a budget of 80,000.00 and its stages, as `{ project, stages }`, with makers of request
 * bodies for its first stage: `report`, `expense`, `timesheet`, `commitment`, `changeOrder` and `invoice`, each taking fields to override.
 */
export async function addSite(manager, { stages: wanted = STAGES, ...fields } = {}) {
  const site = { name: 'Mill Lane', startDate: '2025-01-01', contractValue: '100000.00', budget: '80000.00' };
  const project = await manager.post('/projects', { ...site, ...fields });
  const blankStage = { projectId: project.id, name: 'Stage', contractValue: 0, budget: 0 };
  const stages = [];
  for (const stage of wanted) stages.push(await manager.post('/stages', { ...blankStage, ...stage }));

  const maker = (defaults) => (overrides) => ({
    id: randomUUID(),
    projectId: project.id,
    date: today(),
    ...defaults,
    ...overrides,
  });
  const stageId = stages[0]?.id;
  return {
    project,
    stages,
    report: maker({}),
    expense: maker({ stageId, category: 'material', amount: '100.00' }),
    timesheet: maker({ stageId, workerName: 'Ion Mason', hours: 8, hourlyRate: '25.00' }),
    commitment: maker({ stageId, supplier: 'Stone & Sons', amount: '5000.00' }),
    changeOrder: maker({ title: 'Porch', price: '8000.00', cost: '6000.00' }),
    invoice: maker({ stageId, amount: '1000.00', status: 'sent' }),
  };
}

/** `{ company, owner, manager, worker }` and a site, as `addSite` gives it, to which the worker is assigned. */
export async function buildFirm(url, { company: companyFields, ...siteFields } = {}) {
  const owner = await foundCompany(url, companyFields);
  const manager = await hire(owner, 'manager', { displayName: 'Max Manager' });
  const worker = await hire(owner, 'field', { displayName: 'Will Worker' });
  const site = await addSite(owner, { assignedUserIds: [worker.user.id], ...siteFields });
  return { company: owner.company, owner, manager, worker, ...site };
}
