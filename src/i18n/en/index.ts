import { catalog } from './catalog';
import { challenges } from './challenges';
import * as shared from './common';
import { decide } from './decide';
import events from './events.json';
import { home } from './home';
import { insights } from './insights';
import { items } from './items';
import { journal } from './journal';
import { journalExport } from './journalExport';
import { nudges, reminders } from './nudges';
import { photos } from './photos';
import { premium } from './premium';
import { progress } from './progress';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { sync } from './sync';
import { transfer } from './transfer';

export const en = {
  ...shared,
  catalog,
  challenges,
  decide,
  events,
  home,
  insights,
  items,
  journal,
  photos,
  premium,
  progress,
  settings,
  sync,
  transfer,
  nudges,
  reminders,
  spreadsheet,
  journalExport,
};
