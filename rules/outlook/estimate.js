/** Estimates each stage's final cost from its own spending and from the drift of the work done so far. */
import { sumOf } from '../books/index.js';
import { atPct, shareOf, within } from './shares.js';

const ONE_OFF_PCT = 50;
const BELIEVED_SAVING_PCT = 20;
const STEADYING_PCT = 10;

/** Moves from what was expected to the trend `booked ÷ progress`, weighted by progress squared. */
export const blend = (expected, booked, progressPct) =>
  Math.max(booked, shareOf(expected, 10_000 - progressPct ** 2, 10_000) + atPct(booked, progressPct));

function measureDrift(stages) {
  let weight = sumOf(stages, (stage) => stage.planned) * STEADYING_PCT;
  let excess = 0;
  for (const { earned, booked, progressPct, gap } of stages) {
    if (gap > 0) continue;
    const oneOff = atPct(earned, ONE_OFF_PCT);
    excess += within(booked - earned, -oneOff, oneOff) * progressPct;
    weight += earned * progressPct;
  }
  return (planned) => planned + shareOf(planned, excess, weight);
}

/** Adds to each stage its `estimate`, without extras, and the part of that which is bills `toCome` for work done. */
export function estimateStages(stages) {
  const withDrift = measureDrift(stages);
  for (const stage of stages) {
    stage.toCome = atPct(stage.gap, 100 - BELIEVED_SAVING_PCT);
    stage.estimate = blend(withDrift(stage.planned), stage.booked + stage.toCome, stage.progressPct);
  }
}
