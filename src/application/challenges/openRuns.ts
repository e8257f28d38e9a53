import type { Catalog } from '@/domain/catalog';
import type { RunFacts } from '@/domain/challenges/facts';
import type { Tables } from '@/services/types/store';

export const readOpenRuns = async (_tables: Tables, _catalog: Catalog): Promise<RunFacts[]> => [];
