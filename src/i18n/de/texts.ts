import { catalog } from './catalog';
import { challenges } from './challenges';
import { decide } from './decide';
import events from './events.json';
import { firstTexts } from './firstTexts';
import { goals } from './goals';
import { monthTheme } from './monthTheme';
import { insights } from './insights';
import { items } from './items';
import { journal } from './journal';
import { journalExport } from './journalExport';
import { reminders } from './nudges';
import { photos } from './photos';
import { premium } from './premium';
import { progress } from './progress';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import steps from './steps.json';
import { sync } from './sync';
import { transfer } from './transfer';

export const texts = {
  ...firstTexts,
  catalog,
  challenges,
  decide,
  goals,
  monthTheme,
  events,
  insights,
  items,
  photos,
  reminders,
  journal,
  premium,
  progress,
  settings,
  steps,
  sync,
  transfer,
  spreadsheet,
  journalExport,
};
