/** 10, 25, 50, 100, 250, 500, 1,000 and on, through the first one above `total`. */
function ladder(total: number): number[] {
  const milestones: number[] = [];
  for (let scale = 1; ; scale *= 10) {
    for (const base of [10, 25, 50]) {
      milestones.push(base * scale);
      if (base * scale > total) return milestones;
    }
  }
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
