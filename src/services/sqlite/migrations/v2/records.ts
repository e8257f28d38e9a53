export const records = ``;
