import { t } from 'i18next';
import { BACKUP_LIMITS, GIGABYTE, MEGABYTE, RefusedBackup } from '@/domain/transfer/refusal';
import { causeText } from '@/i18n/phrases';

const LIMIT_UNITS = { bytes: GIGABYTE, fileBytes: MEGABYTE, files: 1, records: 1 };

export function failureText(error: unknown): string {
  if (!(error instanceof RefusedBackup)) return causeText(error);
  const { refusal } = error;
  switch (refusal.code) {
    case 'overLimit':
      return t(`transfer.overLimit.${refusal.limit}`, {
        limit: BACKUP_LIMITS[refusal.limit] / LIMIT_UNITS[refusal.limit],
      });
    case 'invalid':
      return t(refusal.field ? 'transfer.refused.invalidField' : 'transfer.refused.invalid', {
        ...refusal,
        kind: t(`transfer.kinds.${refusal.kind}`),
      });
    case 'newer':
      return t('transfer.refused.newer', refusal);
    case 'damaged':
    case 'missing':
      return t(`transfer.refused.${refusal.code}`, refusal);
    default:
      return t(`transfer.refused.${refusal.code}`);
  }
}
