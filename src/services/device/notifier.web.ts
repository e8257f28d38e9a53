/** A closed page cannot show a notification without a push service. */
export const createNotifier = () => null;
