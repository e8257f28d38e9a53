/** Returns a function that runs jobs one at a time, in the order given. One that fails stops no other. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => T | Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
