/** From 500 to 5,000 they come this far apart, so that a year's goal has some all the way. */
const STEP = 500;

/** 10, 25, 50, 100, 250, every 500 to 5,000, then 10,000, 25,000, 50,000 and on. */
function after(milestone: number) {
  if (milestone >= STEP && milestone < 10 * STEP) return milestone + STEP;
  return milestone * (String(milestone).startsWith('1') ? 2.5 : 2);
}

/** Every milestone, through the first one above `total`. */
function ladder(total: number, milestone = 10): number[] {
  return milestone > total ? [milestone] : [milestone, ...ladder(total, after(milestone))];
}

export const milestonesReached = (total: number) => ladder(total).slice(0, -1);

export const nextMilestone = (total: number) => Math.max(...ladder(total));

/** The highest milestone passed on the way from one total to another. */
export const milestoneCrossed = (before: number, after: number) =>
  milestonesReached(after)
    .filter((milestone) => milestone > before)
    .pop();

/** 0 for the first milestone. It chooses the emblem. */
export const milestoneIndex = (milestone: number) => ladder(milestone - 1).length - 1;
