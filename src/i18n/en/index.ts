import { catalog } from './catalog';
import { decide } from './decide';
import { firstTexts } from './firstTexts';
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
  decide,
  insights,
  journal,
  premium,
  settings,
  sync,
  transfer,
  spreadsheet,
  journalExport,
};
