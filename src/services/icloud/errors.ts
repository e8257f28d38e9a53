import type { CloudError } from '../../../modules/icloud-records/types';
import { SyncError, type SyncErrorReason } from '../types/syncStore';

/** Any other code is a refusal. */
const REASONS: Record<string, SyncErrorReason> = {
  networkUnavailable: 'unreachable',
  networkFailure: 'unreachable',
  serviceUnavailable: 'unreachable',
  requestRateLimited: 'unreachable',
  zoneBusy: 'unreachable',
  operationCancelled: 'unreachable',
  serverResponseLost: 'unreachable',
  serverRecordChanged: 'conflict',
  batchRequestFailed: 'conflict',
  unknownItem: 'conflict',
  changeTokenExpired: 'cursorExpired',
  zoneNotFound: 'noCopy',
  userDeletedZone: 'erased',
  quotaExceeded: 'full',
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'accountOnHold',
  assetFileNotFound: 'photo',
  assetFileModified: 'photo',
  assetNotAvailable: 'photo',
};

const flatten = (error: CloudError): CloudError[] => [
  error,
  ...Object.values(error.parts ?? {}).flatMap(flatten),
];

/** These two only say that the cause is in another error. */
const isCause = ({ code }: CloudError) =>
  code !== 'partialFailure' && code !== 'batchRequestFailed';

export function toSyncError(error: CloudError): SyncError {
  const all = flatten(error);
  const { code } = all.find(isCause) ?? error;
  const seconds = Math.max(...all.map(({ retryAfter }) => retryAfter ?? 0));
  return new SyncError(REASONS[code] ?? 'refused', code, seconds * 1000);
}
