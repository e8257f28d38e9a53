import { IN_LIST, type SqlValue } from '../sql';

/** A piece of SQL and the values of its parameters. */
export type Clause = [text: string, ...params: SqlValue[]];

export const isIn = (column: string, values: readonly SqlValue[]): Clause => [
  `${column} ${IN_LIST}`,
  JSON.stringify(values),
];

export const joined = (clauses: Clause[], separator: string): Clause => [
  clauses.map(([text]) => text).join(separator),
  ...clauses.flatMap(([, ...params]) => params),
];

export const wrapped = (before: string, [text, ...params]: Clause, after: string): Clause => [
  before + text + after,
  ...params,
];
