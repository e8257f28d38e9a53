import fc from 'fast-check';
import { saveSettings } from '@/application/app';
import { openTestApp } from '../../support/testApp';

export const MINUTE = 60_000;
export const ZONES = [
  'Europe/London',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
/** Shortly before the new year, a leap day, and clock changes in each direction. */
export const STARTS = [
  '2027-12-29T23:55',
  '2028-02-27T12:00',
  '2027-03-12T23:00',
  '2027-10-29T09:00',
];

// The recount keeps its own calendar, and shares no code with the engine.
let dayEndHour = 0;
export function localDay(moment) {
  const date = new Date(moment).toLocaleDateString('sv');
  return new Date(moment).getHours() < dayEndHour ? plusDays(date, -1) : date;
}
export async function openWithDayEnd(now, hour) {
  const app = await openTestApp({ now });
  await saveSettings(app, { dayEndHour: (dayEndHour = hour) });
  return app;
}
export const dayEnd = fc.constantFrom(0, 0, 1, 3, 5);
export function plusDays(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, date + count)).toISOString().slice(0, 10);
}

export function moveClock(app, step) {
  if (step.zone) process.env.TZ = step.zone;
  else app.clock.set(app.clock.now() + step.minutes * MINUTE);
}
