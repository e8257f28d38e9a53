import type { Item } from '@/domain/records';

export type PhotoPair = Pick<Item, 'beforePhoto' | 'afterPhoto'>;

export const PhotoSlots = (_props: {
  value: PhotoPair;
  onChange(changes: Partial<PhotoPair>): void;
}) => null;
