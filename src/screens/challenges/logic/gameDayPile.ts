import type { GameDay } from '@/domain/challenges/gameCalendar';

/** Opens "Add a pile" on a game day's date, with what that day lacks filled in. */
export const gameDayPile = ({ day, date, count }: GameDay) => ({
  day: date,
  quantity: Math.max(1, day - count),
});
