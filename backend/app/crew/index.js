/** The crew list: the names that reports and crew sheets offer, and their rates. */
import {
  CREW_MEMBER,
  crewMemberChangesSchema,
  crewMemberSchema,
  pageShape,
  SITE_HOURS,
  UNPRICED_NAME,
} from '#rules';

import { listQuery } from '../http/paging.js';
import { listCrew, listSiteHours, listUnpriced, readMember } from './reads.js';
import { changeMember, createMember, deleteMember } from './writes.js';

export const crewRoutes = [
  {
    route: 'POST /crew',
    summary: 'Add a name to the crew list; its rate prices the hours that were waiting for one',
    permission: 'editCrew',
    body: crewMemberSchema,
    answer: CREW_MEMBER,
    write: createMember,
  },
  {
    route: 'GET /crew',
    summary: 'List the crew by name; a field worker gets no rates',
    permission: 'readCompany',
    query: listQuery(),
    answer: pageShape(CREW_MEMBER),
    read: listCrew,
  },
  {
    route: 'GET /crew/unpriced',
    summary: 'List the names whose hours are waiting for a rate',
    permission: 'seeMoney',
    query: listQuery(),
    answer: pageShape(UNPRICED_NAME),
    read: listUnpriced,
  },
  {
    route: 'GET /crew/:id',
    summary: 'Read a name on the crew list, with its rate',
    permission: 'seeMoney',
    answer: CREW_MEMBER,
    read: (call) => readMember(call, call.params.id),
  },
  {
    route: 'PATCH /crew/:id',
    summary: 'Change a name or its rate; hours that are priced already keep theirs',
    permission: 'editCrew',
    body: crewMemberChangesSchema,
    answer: CREW_MEMBER,
    write: changeMember,
  },
  {
    route: 'DELETE /crew/:id',
    summary: 'Take a name off the crew list; its timesheets stay',
    permission: 'editCrew',
    write: deleteMember,
  },
  {
    route: 'GET /projects/:id/crew',
    summary: 'List who worked on a site on its last two days with hours, with no rates',
    permission: 'readProjects',
    answer: pageShape(SITE_HOURS),
    read: listSiteHours,
  },
];
