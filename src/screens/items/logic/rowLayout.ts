import type { PageRow } from '@/services/types/queries/items';

const USUAL_ROW_HEIGHT = 68;

type Rows = ArrayLike<PageRow | null> | null | undefined;

/** Its newest item's, so that a cluster is the same row folded and opened. */
const seqOf = ({ key, cluster, opened }: PageRow) =>
  (cluster && !opened ? cluster.newest : key).seq;

/** By item, so that a swipe, a press or the focus never passes to the row that takes its place. */
export const rowKey = (row: PageRow | null, index: number) =>
  row ? String(seqOf(row)) : `away-${index}`;

/**
 * Where each row of a list lies, from the heights that its rows had when last drawn. The list's
 * own record is lost when a row moves or its page leaves memory, and the scroll would then jump.
 */
export function createRowLayout() {
  const heights = new Map<number | undefined, number>();
  const seqs: number[] = [];
  let listed: Rows;
  let offsets = [0];

  const heightAt = (index: number) => heights.get(seqs[index]) ?? USUAL_ROW_HEIGHT;

  return {
    heightAt,
    measured(row: PageRow, height: number) {
      // A browser measures a hidden screen as nothing.
      if (!height || heights.get(seqOf(row)) === height) return;
      heights.set(seqOf(row), height);
      offsets = [0];
    },
    layoutOf(rows: Rows, index: number) {
      if (rows !== listed) {
        [listed, offsets] = [rows, [0]];
        Array.from(rows ?? []).forEach((row, nth) => {
          if (row) seqs[nth] = seqOf(row);
        });
      }
      for (let nth = offsets.length - 1; nth < index; nth++) {
        offsets.push(offsets[nth]! + heightAt(nth));
      }
      return { index, offset: offsets[index] ?? 0, length: heightAt(index) };
    },
  };
}
