/** The outlook's fitted constants. `npm run backtest` chooses them afresh, and says what it would choose. */
export const TUNING = {
  /** One stage counts in the drift as at most this far over or under its budget. */
  oneOffPct: 15,
  /** The drift is averaged with this share of the plan running exactly on budget, so it starts near none. */
  steadyingPct: 5,
  /** A stage's own difference from the plan counts by its progress to this power. */
  trustPower: 3,

  /** The range reaches out by these shares of the doubts in doubt.js. */
  workLeftPct: 4,
  openCostPct: 2,
  toComePct: 100,
  scatterPct: 25,
  offPlanPct: 50,

  /** An estimate must pass the budget by this much before it warns. */
  slackPct: 4,
};
