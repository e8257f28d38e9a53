/** The folder of the site that the web app is served from, such as `/declutter`, or nothing. */
export const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
