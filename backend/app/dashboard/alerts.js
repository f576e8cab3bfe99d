/** Budget alerts as the dashboard lists them. */
import { isOnBudget } from '#rules';

/** Nothing more can be done about the alert of a finalized stage or of a project that has ended: it `isClosed`. */
function alertOf(project, stage, stages) {
  const { alertLevel: level, spent, budget, alertAt: since } = stage ?? project;
  return {
    projectId: project.id,
    projectName: project.name,
    stageId: stage?.id ?? null,
    stageName: stage?.name ?? null,
    level,
    spent,
    budget,
    since,
    isClosed: project.status !== 'active' || stage?.status === 'finalized',
    isOnBudget: stage ? isOnBudget(stage) : isOnBudget(project, stages),
  };
}

/** `project` has its `progressPct`. One whose only stage is at the same level is told of once, by that stage. */
export function alertsOf(project, stages) {
  const ofStages = stages.filter((stage) => stage.alertLevel > 0).map((stage) => alertOf(project, stage));
  const isSameNews = stages.length === 1 && stages[0].alertLevel === project.alertLevel;
  return project.alertLevel > 0 && !isSameNews
    ? [alertOf(project, undefined, stages), ...ofStages]
    : ofStages;
}

export const compareAlerts = (a, b) =>
  a.isClosed - b.isClosed ||
  a.isOnBudget - b.isOnBudget ||
  b.level - a.level ||
  b.spent - b.budget - (a.spent - a.budget);
