import { followsBreak } from '@/domain/nudges/welcome';
import { type App, saveSettings } from '../app';
import type { LiveState } from '../liveState/liveState';

/** True for the whole of the first day back. */
export const isBackAfterBreak = ({ tally, settings, today, calendar }: LiveState) =>
  followsBreak(tally, settings.welcomeClosedOn, today, calendar);

export const closeWelcome = (app: App) => saveSettings(app, { welcomeClosedOn: app.today() });
