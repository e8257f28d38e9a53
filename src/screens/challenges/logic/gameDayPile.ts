import type { GameStatus } from '@/domain/challenges/game';

/** Opens "Add a pile" on a game day's date, with what that day lacks filled in. */
export const gameDayPile = ({ dates, dayCounts }: GameStatus, day: number) => ({
  day: dates[day - 1],
  quantity: Math.max(1, day - (dayCounts[day - 1] ?? 0)),
});
