import { shareAt } from "../../audio/plan.js";

/** The x that is sounding now. Players report too seldom, so a clock decides. */
export const playheadOf = ({ plan, startedAt }, { xMin, xMax }) =>
  xMin + shareAt(plan, (Date.now() - startedAt) / 1000) * (xMax - xMin);
