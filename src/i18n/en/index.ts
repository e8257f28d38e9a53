import { catalog } from './catalog';
import { challenges } from './challenges';
import { decide } from './decide';
import { firstTexts } from './firstTexts';
import { goals } from './goals';
import { insights } from './insights';
import { journal } from './journal';
import { journalExport } from './journalExport';
import { premium } from './premium';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { sync } from './sync';
import { transfer } from './transfer';

export const en = {
  ...firstTexts,
  catalog,
  challenges,
  decide,
  goals,
  insights,
  journal,
  premium,
  settings,
  sync,
  transfer,
  spreadsheet,
  journalExport,
};
