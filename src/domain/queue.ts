/**
 * Returns a function that runs jobs one at a time, in the order given. An urgent one goes ahead of
 * those that wait. One that fails stops no other.
 */
export function createQueue() {
  const waiting: (() => Promise<void>)[] = [];
  let last = Promise.resolve();
  return <T>(job: () => T | Promise<T>, { urgent = false } = {}) =>
    new Promise<T>((resolve, reject) => {
      const run = async () => job();
      waiting[urgent ? 'unshift' : 'push'](() => run().then(resolve, reject));
      last = last.then(() => waiting.shift()?.());
    });
}
