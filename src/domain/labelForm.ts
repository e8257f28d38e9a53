import { type Catalog, COLOR_NAMES, colorName, type Label, LABEL_COLORS } from './catalog';
import { LIMITS } from './limits';

export type LabelKind = 'category' | 'tag';
export type LabelDraft = Pick<Label, 'name' | 'color'>;

export const NAME_LIMIT = { category: LIMITS.categoryName, tag: LIMITS.tagName };

export const labelsOf = (catalog: Catalog, kind: LabelKind): Label[] =>
  kind === 'category' ? catalog.categories : catalog.tags;

/** Tags beyond the limit, from sync or a lost premium, are kept; only a new one is refused. */
export const hasRoomForTag = ({ tags }: Catalog, premium: boolean) =>
  premium || tags.length < LIMITS.freeTags;

/** The first of the colours that these labels use least. */
export function freshColor(labels: readonly Label[]): string {
  const used = labels.map(({ color }) => colorName(color));
  const uses = (name: string) => used.filter((one) => one === name).length;
  return LABEL_COLORS[COLOR_NAMES.reduce((best, name) => (uses(name) < uses(best) ? name : best))];
}
