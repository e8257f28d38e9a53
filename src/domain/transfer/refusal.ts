import type { RecordKind } from '../records';

export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1000 * MEGABYTE;

/** Far above ten years of heavy use: 100,000 items and 20,000 photos make about 8 GB. */
export const BACKUP_LIMITS = {
  /** Of the file, and of all that it unpacks to. */
  bytes: 64 * GIGABYTE,
  files: 500_000,
  /** Of one file inside it, unpacked. */
  fileBytes: 32 * MEGABYTE,
  records: 2_000_000,
} as const;

/** Why a file cannot be restored. Screens turn it into a sentence. */
export type Refusal =
  | { code: 'empty' | 'foreign' | 'cutOff' | 'damagedIndex' | 'several' | 'locked' | 'packing' }
  | { code: 'newer'; version: number }
  | { code: 'damaged' | 'missing'; file: string }
  | { code: 'invalid'; file: string; kind: RecordKind; position: number; field: string }
  | { code: 'overLimit'; limit: keyof typeof BACKUP_LIMITS };

export class RefusedBackup extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(JSON.stringify(refusal));
    this.refusal = refusal;
  }
}

export function refuse(refusal: Refusal): never {
  throw new RefusedBackup(refusal);
}

export function keepWithin(limit: keyof typeof BACKUP_LIMITS, amount: number) {
  if (amount > BACKUP_LIMITS[limit]) refuse({ code: 'overLimit', limit });
}
