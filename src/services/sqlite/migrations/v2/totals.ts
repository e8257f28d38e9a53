export const totals = ``;
