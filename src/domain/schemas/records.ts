import { goalSchema } from './goal';
import { itemSchema } from './item';
import { journalSchema } from './journal';
import { keepSchema } from './keep';
import { categorySchema, tagSchema } from './labels';
import { runSchema } from './run';

export const recordSchemas = {
  category: categorySchema,
  tag: tagSchema,
  run: runSchema,
  goal: goalSchema,
  keep: keepSchema,
  journal: journalSchema,
  item: itemSchema,
};
