import type { Clock } from './types/device';

/** Settles as `call` does, or rejects with `lateError` once the limit has passed. The call goes on. */
export const withTimeLimit = <T>(
  clock: Clock,
  limitMs: number,
  call: Promise<T>,
  lateError: () => unknown,
) =>
  new Promise<T>((resolve, reject) => {
    const cancel = clock.after(limitMs, () => reject(lateError()));
    void call.then(resolve, reject).finally(cancel);
  });
