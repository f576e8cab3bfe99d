/** The site diary: reports as a PDF for the client or the architect. */
import { DAY_RANGE, fieldRules } from '#rules';

import { diaryOfProject, diaryOfReport } from './reads.js';
import { sendDiary } from './sending.js';

const { locale, optional, record } = fieldRules;

export const diaryRoutes = [
  {
    route: 'GET /projects/:id/diary.pdf',
    summary: 'Print a site’s reports from one day to another, in `locale`, with no amount and no receipt',
    permission: 'readProjects',
    query: record({ ...DAY_RANGE, locale: optional(locale()) }),
    handle: (call) => sendDiary(call, diaryOfProject),
  },
  {
    route: 'GET /reports/:id/diary.pdf',
    summary: 'Print one report as a page of the site diary',
    permission: 'readProjects',
    query: record({ locale: optional(locale()) }),
    handle: (call) => sendDiary(call, diaryOfReport),
  },
];
