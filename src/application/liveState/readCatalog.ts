import { buildCatalog } from '@/domain/catalog';
import { translateCategories } from '@/i18n/categories';
import type { Tables } from '@/services/types/store';

/** For a job that must not go by the live state, which can be a write behind. */
export const readCatalog = async ({ records }: Tables) =>
  buildCatalog(
    ...(await Promise.all([
      records.live('category').then(translateCategories),
      records.live('tag'),
    ])),
  );
