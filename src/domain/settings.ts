import type { Day, Weekday } from './days';
import type { Outcome } from './outcomes';
import type { ImportMemory } from './spreadsheet/plan.types';

export const DETAIL_LEVELS = ['simple', 'standard', 'full'] as const;
export type DetailLevel = (typeof DETAIL_LEVELS)[number];

export interface Entitlement {
  premium: boolean;
  verifiedAt: number;
}

/** What the chips beside +1 add to each tap. */
export interface TapPresets {
  categoryId: string | null;
  outcome: Outcome | null;
  tagId: string | null;
  waiting?: boolean;
}

/** A moment in this device's storage, whatever its clock says. */
export interface StorageMark {
  /** The position of the last item that was stored by then. */
  lastItem: number;
  /** The position of the last time that one was deleted or brought back. */
  lastDeletion: number;
}

/** Stays on the device: never synced and never in a backup. */
export interface Settings {
  detailLevel: DetailLevel;
  /** Null follows the device's locale. */
  weekStart: Weekday | null;
  syncEnabled: boolean;
  lastSyncAt: number | null;
  entitlement: Entitlement;
  /** `day` is when the chips were set, `usedAt` their last change or tap. */
  tapPresets: (TapPresets & { day: Day; usedAt: number }) | null;
  lastBackup: (StorageMark & { at: number }) | null;
  /** The one day on which Home mentions a backup. Null again after the next backup. */
  backupHint: Day | 'dismissed' | null;
  /** A restore has begun and not ended. It is stored with the records, so no crash can part the two. */
  restoreUnfinished: boolean;
  importMemory: ImportMemory;
  /** Home offers one small step. */
  smallSteps: boolean;
  /** The day on which "Welcome back" was last answered. */
  welcomeClosedOn: Day | null;
  dailyReminder: boolean;
  /** The daily reminder's local time, in minutes after midnight. */
  reminderMinute: number;
  sprintReminder: boolean;
  /** The run whose offer of a reminder was turned down. */
  reminderDeclinedFor: string | null;
  /** The hour at which a day ends: 0 is midnight, up to 5. */
  dayEndHour: number;
  /** When "Count for yesterday" was last chosen. */
  countedForYesterday: number | null;
  /** Home offers a goal once. */
  goalOffered: boolean;
  /** The first day of the last month whose offer on Home was answered. */
  monthOffered: Day | null;
}

export const DEFAULT_SETTINGS: Settings = {
  detailLevel: 'standard',
  weekStart: null,
  syncEnabled: true,
  lastSyncAt: null,
  importMemory: { byHeadings: {} },
  entitlement: { premium: false, verifiedAt: 0 },
  tapPresets: null,
  lastBackup: null,
  backupHint: null,
  restoreUnfinished: false,
  smallSteps: true,
  welcomeClosedOn: null,
  dailyReminder: false,
  reminderMinute: 18 * 60,
  sprintReminder: false,
  reminderDeclinedFor: null,
  dayEndHour: 0,
  countedForYesterday: null,
  goalOffered: false,
  monthOffered: null,
};
