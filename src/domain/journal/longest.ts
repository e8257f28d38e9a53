/** The largest length up to `most` that passes, found by halving. Every shorter one must pass too. */
export function longest(most: number, passes: (length: number) => boolean) {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (passes(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
