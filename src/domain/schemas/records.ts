import { goalSchema } from './goal';
import { itemSchema } from './item';
import { journalSchema } from './journal';
import { keepSchema } from './keep';
import { categorySchema, tagSchema } from './labels';
import { runSchema } from './run';
import { startingCountSchema } from './startingCount';

export const recordSchemas = {
  category: categorySchema,
  tag: tagSchema,
  run: runSchema,
  goal: goalSchema,
  startingCount: startingCountSchema,
  keep: keepSchema,
  journal: journalSchema,
  item: itemSchema,
};
