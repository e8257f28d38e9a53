/** Only a browser can be reloaded or closed with a question first. */
export const useUnloadWarning: (active: boolean) => void = () => {};
