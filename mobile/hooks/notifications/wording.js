/** The server stores a notification as facts. They are put into words here, in the reader's language. */
import { BUDGET_LEVELS } from '#rules';

function budgetAlert(t, { level, projectName, stageName }) {
  return {
    title: level === BUDGET_LEVELS.at(-1) ? t('feed.budgetSpent') : t('feed.budgetNear', { level }),
    text: stageName ? t('feed.stageOf', { stageName, projectName }) : projectName,
  };
}

function reportSubmitted(t, { actorName, projectName, problem, note, repeatedNames }) {
  const lines = [
    note ? t('problem.saidBy', { actorName, note }) : t('feed.reportBy', { actorName, projectName }),
    repeatedNames && t('feed.repeatedNames', { names: repeatedNames.join(', ') }),
  ];
  return {
    title: problem ? t('problem.onSite', { projectName }) : t('feed.reportSubmitted'),
    text: lines.filter(Boolean).join('\n'),
  };
}

const WORDING = {
  report_submitted: reportSubmitted,
  stage_finalized: (t, { actorName, stageName, projectName }) => ({
    title: t('feed.stageFinalized'),
    text: t('feed.finalizedBy', { actorName, stageName, projectName }),
  }),
  member_joined: (t, { actorName, role }) => ({
    title: t('feed.memberJoined'),
    text: t('feed.joinedAs', { actorName, role: t(`roles.${role}`) }),
  }),
  budget_alert: budgetAlert,
};

function ofUnknownType(t, { projectName }) {
  return { title: projectName ?? t('feed.unknownTitle'), text: t('feed.unknown') };
}

/** A newer server may send types that this app has never heard of. */
export const isKnownType = ({ type }) => Object.hasOwn(WORDING, type);

/** Gives `{ title, text }`. */
export const describeNotification = (t, notification) =>
  (isKnownType(notification) ? WORDING[notification.type] : ofUnknownType)(t, notification);
