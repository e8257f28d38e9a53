import { t } from 'i18next';
import type { SyncState, SyncStatus } from '@/application/sync/status';
import type { Calendar } from '@/domain/calendar';
import type { Day } from '@/domain/days';
import { formatTime } from '@/i18n/format';
import { causeText, dayName } from '@/i18n/phrases';
import { failedWith, SyncError } from '@/services/types/syncStore';

function cause(error: unknown): string {
  if (!(error instanceof SyncError)) return causeText(error);
  if (failedWith(error, 'signedOut', 'accountOnHold')) return t('sync.causes.account');
  if (failedWith(error, 'photo')) return t('sync.causes.photo');
  return t('sync.causes.other', { code: error.code });
}

const keptHere = (count: number) => (count > 0 ? [t('sync.keptHere', { count })] : []);

function details(status: SyncStatus): string[] {
  switch (status.kind) {
    case 'unavailable':
      return [t('sync.unavailableDetail')];
    case 'off':
      return [t('sync.offDetail')];
    case 'offline':
      return [t('sync.causes.unreachable')];
    case 'pending':
      return status.offline ? [t('sync.causes.unreachable')] : [];
    case 'full':
      return [t('sync.fullDetail'), ...keptHere(status.count)];
    case 'failed':
      return [cause(status.error), ...keptHere(status.count)];
    case 'paused':
      return [t(`sync.${status.cause}.detail`)];
    default:
      return [];
  }
}

/** The status line, and the lines under it. */
export function statusText(
  { status, setAside }: SyncState,
  lastSyncAt: number | null,
  today: Day,
  calendar: Calendar,
) {
  const lines = details(status);
  if (status.kind !== 'unavailable' && lastSyncAt !== null) {
    const day = dayName(calendar.dayOf(lastSyncAt), today);
    lines.push(t('sync.lastSynced', { day, time: formatTime(lastSyncAt, calendar) }));
  }
  if (setAside.newer > 0) lines.push(t('sync.newer', { count: setAside.newer }));
  if (setAside.invalid > 0) lines.push(t('sync.invalid', { count: setAside.invalid }));
  const title =
    status.kind === 'pending'
      ? t('sync.pending', { count: status.count })
      : t(`sync.${status.kind}`);
  return { title, lines };
}
