let answer: Promise<boolean> | undefined;

/** Asks the browser never to clear the data by itself. Some browsers put the question to the user. */
export const askToKeepData = () =>
  (answer = Promise.resolve(navigator.storage.persist?.() ?? false).catch(() => false));

/** The answer to the latest request. */
export const keepsData = () => answer ?? askToKeepData();
