export const journal = ``;
