import * as shared from './common';
import events from './events.json';
import { home } from './home';
import { items } from './items';
import { nudges, reminders } from './nudges';
import { photos } from './photos';
import { progress } from './progress';
import { ring } from './ring';

/** What Home can show before the features have started. A browser loads the rest with them. */
export const firstTexts = {
  ...shared,
  events,
  home,
  items,
  nudges,
  reminders,
  photos,
  progress,
  ring,
};
