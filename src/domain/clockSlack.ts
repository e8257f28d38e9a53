/** Two devices whose clocks are right differ by less than this. */
const CLOCK_SLACK_MS = 60_000;

export const isFromFuture = (moment: number, now: number) => moment > now + CLOCK_SLACK_MS;
