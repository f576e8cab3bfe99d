/** The pages of someone who is signed in and has no company. */
import { outboxPage } from '../tabs/report/stack';
import { AcceptInvitePage } from './AcceptInvitePage';
import { CreateCompanyPage } from './CreateCompanyPage';
import { StartPage } from './StartPage';

export const onboardingPages = [
  { name: 'Start', path: 'start', getComponent: () => StartPage },
  { name: 'CreateCompany', path: 'start/company', getComponent: () => CreateCompanyPage },
  { name: 'AcceptInvite', path: 'start/invite', getComponent: () => AcceptInvitePage },
  outboxPage,
];
