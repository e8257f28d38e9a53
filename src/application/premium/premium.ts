export type Premium = object;
