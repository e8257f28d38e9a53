/** Hears how far a task is, from 0 to 1. It stops the task by throwing. */
export type OnProgress = (fraction: number) => void;

/** A photo takes about as long as this many records. */
const PHOTO_WEIGHT = 200;

/** Returns a function that counts records and photos as done. */
export function trackProgress(records: number, photos: number, onProgress: OnProgress) {
  const total = Math.max(1, records + photos * PHOTO_WEIGHT);
  let done = 0;
  return (batch: { records?: number; photos?: number }) => {
    done += (batch.records ?? 0) + (batch.photos ?? 0) * PHOTO_WEIGHT;
    onProgress(Math.min(1, done / total));
  };
}
