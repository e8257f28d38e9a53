import { type JournalEntry, nextStamp } from '../records';

/** How many can be added on one device. */
export const MOST_ENTRY_PHOTOS = 4;

type PhotoFields = Pick<JournalEntry, 'photos' | 'photoStamps'>;
type Stamps = Record<string, number>;

export const without = (names: readonly string[], others: readonly string[]) =>
  names.filter((name) => !others.includes(name));

/** A listed photo that has no stamp counts as added at the beginning of time. */
export const stampsOf = ({ photos = [], photoStamps }: PhotoFields): Stamps => ({
  ...Object.fromEntries(photos.map((name) => [name, 0])),
  ...photoStamps,
});

/** Like all optional fields, these are absent while unused. */
export const photoFields = (photos: readonly string[], stamps: Stamps): PhotoFields => ({
  photos: photos.length ? [...photos] : undefined,
  photoStamps: Object.keys(stamps).length ? stamps : undefined,
});

/** The fields of an entry once it has these photos. Each change gets a later stamp than the last. */
export function withPhotos(entry: PhotoFields, wanted: readonly string[], now: number) {
  const { photos = [] } = entry;
  // Stamps also give the order, so from the first photo that is out of place each gets a new one.
  const staying = photos.filter((name) => wanted.includes(name));
  const firstMoved = wanted.findIndex((name, place) => name !== staying[place]);
  const changed = [...without(photos, wanted), ...(firstMoved < 0 ? [] : wanted.slice(firstMoved))];
  const stamps = { ...entry.photoStamps };
  let stamp = Math.max(0, ...Object.values(stamps));
  for (const name of changed) stamps[name] = stamp = nextStamp(stamp, now);
  return photoFields(wanted, stamps);
}

/** Each photo follows the later of its two changes, so adding on two devices at once keeps all. */
export function mergePhotos(a: PhotoFields, b: PhotoFields): PhotoFields {
  const [ofA, ofB] = [stampsOf(a), stampsOf(b)];
  const stampOf = (name: string) => Math.max(ofA[name] ?? 0, ofB[name] ?? 0);
  const names = Object.keys({ ...ofA, ...ofB }).sort(
    (one, other) => stampOf(one) - stampOf(other) || (one < other ? -1 : 1),
  );
  const kept = names.filter(
    (name) =>
      (a.photos?.includes(name) && ofA[name] === stampOf(name)) ||
      (b.photos?.includes(name) && ofB[name] === stampOf(name)),
  );
  return photoFields(kept, Object.fromEntries(names.map((name) => [name, stampOf(name)])));
}
