/** A firm on the stand-in server, with two workers whose test phones reach its real routes. */
import { randomUUID } from 'node:crypto';
import { DEADLINES } from '../../../../backend/app/http/deadlines.js';
import {
  addSite,
  foundCompany,
  hire,
  picture,
  startStandIn,
  today,
} from '../../../../backend/test/support/index.js';
import { storedFormOf } from '../../../services/outbox/views.js';
import { createPhone } from './phone.js';

/** The firm's crew list. Any other name has no rate. */
export const RATES = { Ion: { hourlyRate: '15.25' }, Ana: { dayRate: '175.00' } };

const labels = { siteName: 'Mill Lane', stages: {} };

async function newSite({ server, owner, workers, jpeg }) {
  const { project, stages } = await addSite(owner, { assignedUserIds: workers.map(({ id }) => id) });
  const { id: projectId } = project;
  const stageIds = stages.map(({ id }) => id);

  function takePhoto(phone) {
    const id = randomUUID();
    phone.disk.photos.set(id, jpeg);
    return { id, width: 8, height: 6 };
  }

  /** A report on the first stage, with progress of `pct`, a line for each amount in `costs`, and so many `photos`. */
  const draft = (phone, { pct, costs = [], photos = 0, ...fields } = {}) => ({
    id: randomUUID(),
    projectId,
    date: today(),
    currency: 'EUR',
    notes: 'A day’s work',
    weather: null,
    lat: null,
    lng: null,
    gpsAccuracyM: null,
    progress: pct === undefined ? [] : [{ id: randomUUID(), stageId: stageIds[0], newPct: pct }],
    costs: costs.map((amount) => ({ id: randomUUID(), stageId: stageIds[0], description: 'Cement', amount })),
    photos: Array.from({ length: photos }, () => takePhoto(phone)),
    ...fields,
  });

  return {
    id: projectId,
    stageIds,
    labels,
    takePhoto,
    draft,
    phoneOf: (worker) => createPhone((request) => server.app.inject(request)).start(worker),
    submit: async (phone, fields) =>
      (await phone.outbox.submit({ kind: 'report', record: draft(phone, fields), labels })).record,
    edit: (phone, id, changes) => phone.outbox.edit(phone.item(id), changes),
    /** The server's copy of a report, as a screen hands it to the outbox. */
    seen: async (id) => storedFormOf(await owner.get(`/reports/${id}`), labels.siteName),
    reports: () => owner.all(`/reports?projectId=${projectId}`),
    timesheets: () => owner.all(`/timesheets?projectId=${projectId}`),
    expenses: async () => (await owner.get(`/projects/${projectId}/overview`)).expenses,
    progress: async () => (await owner.get(`/stages/${stageIds[0]}`)).progressPct,
    assign: (people) =>
      owner.patch(`/projects/${projectId}`, { assignedUserIds: people.map(({ id }) => id) }),
    remove: () => owner.delete(`/projects/${projectId}?confirmName=${encodeURIComponent(project.name)}`),
  };
}

export async function openFirm() {
  // An injected request has no connection for a deadline to cut, and uploads are lost here on purpose.
  const server = await startStandIn({
    deadlines: { ...DEADLINES, graceMs: DEADLINES.longestMs },
    logStream: { write() {} },
  });
  const founder = await foundCompany(server.url);
  const owner = { ...founder, id: founder.user.id };
  for (const [name, rate] of Object.entries(RATES)) await owner.post('/crew', { name, ...rate });
  const jpeg = await picture({ width: 8, height: 6 });
  const hireWorker = () => hire(owner, 'field').then((worker) => ({ ...worker, id: worker.user.id }));
  const [ana, bo] = [await hireWorker(), await hireWorker()];
  return {
    server,
    owner,
    ana,
    bo,
    hire: hireWorker,
    dismiss: ({ memberId }) => owner.delete(`/members/${memberId}`),
    newSite: () => newSite({ server, owner, workers: [ana, bo], jpeg }),
    /** One id for each time that the owner was told of one of these reports. */
    async notificationsAbout(reportIds) {
      const { items } = await owner.get('/notifications');
      return items.map(({ targetId }) => targetId).filter((id) => reportIds.includes(id));
    },
    close: server.close,
  };
}
