/** Projects each stage's final cost from its own spending and from the drift of the work done so far. */
import { sumOf } from '../books/index.js';
import { atPct, shareOf } from './shares.js';

/** A stage this far from the plan for its work done is a one-off or a late bill, not a trend. */
const ONE_OFF_PCT = 50;
/** Of the costs that look missing, this much is taken as a real saving. */
const BELIEVED_SAVING_PCT = 20;
/** The drift is averaged with this share of the plan running exactly on budget, so it starts near none. */
const STEADYING_PCT = 10;

/** Moves from what was expected to the trend `booked ÷ progress`, weighted by progress squared. */
export const blend = (expected, booked, progressPct) =>
  Math.max(booked, shareOf(expected, 10_000 - progressPct ** 2, 10_000) + atPct(booked, progressPct));

function gapOf(stage) {
  const earned = atPct(stage.planned, stage.progressPct);
  const looksMissing = !stage.finalized && earned > 0 && stage.spent < atPct(earned, 100 - ONE_OFF_PCT);
  return looksMissing ? earned - stage.spent : 0;
}

/** Costs with no stage are first taken to be the ones that look missing, so that they are not counted twice. */
export function coverGaps(stages, unstagedSpent) {
  let gapsLeft = sumOf(stages, gapOf);
  let coverLeft = Math.min(Math.max(unstagedSpent, 0), gapsLeft);
  const uncovered = unstagedSpent - coverLeft;
  if (coverLeft === 0) return { stages, uncovered };

  const covered = stages.map((stage) => {
    const gap = gapOf(stage);
    const cover = shareOf(coverLeft, gap, gapsLeft);
    gapsLeft -= gap;
    coverLeft -= cover;
    return { ...stage, spent: stage.spent + cover };
  });
  return { stages: covered, uncovered };
}

/** Answers a function that scales a planned cost by the drift. Stages count by how far along they are. */
function measureDrift(stages) {
  let weight = sumOf(stages, (stage) => stage.planned) * STEADYING_PCT;
  let excess = 0;
  for (const { planned, spent, progressPct, gap } of stages) {
    if (gap > 0) continue;
    const earned = atPct(planned, progressPct);
    const oneOff = atPct(earned, ONE_OFF_PCT);
    excess += Math.max(-oneOff, Math.min(oneOff, spent - earned)) * progressPct;
    weight += earned * progressPct;
  }
  return (planned) => planned + shareOf(planned, excess, weight);
}

/** Adds to each stage its `projected` cost, and the `gap` between its work done and its bookings if that looks wrong. */
export function projectStages(plannedStages) {
  const stages = plannedStages.map((stage) => ({ ...stage, gap: gapOf(stage) }));
  const withDrift = measureDrift(stages);
  for (const stage of stages) {
    stage.toCome = atPct(stage.gap, 100 - BELIEVED_SAVING_PCT);
    stage.projected = stage.finalized
      ? stage.spent
      : blend(withDrift(stage.planned), stage.spent + stage.toCome, stage.progressPct);
  }
  return stages;
}
