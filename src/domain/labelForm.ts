import * as z from 'zod';
import { type Catalog, COLOR_NAMES, colorName, type Label, LABEL_COLORS, namesOf } from './catalog';
import { checkForm, rule, textField } from './forms';
import { LIMITS } from './limits';
import { nameKey } from './text';

export type LabelKind = 'category' | 'tag';
export type LabelDraft = Pick<Label, 'name' | 'color'>;

const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060]*$/;
export const NAME_LIMIT = { category: LIMITS.categoryName, tag: LIMITS.tagName };

export const labelsOf = (catalog: Catalog, kind: LabelKind): Label[] =>
  kind === 'category' ? catalog.categories : catalog.tags;

/** `ownIds` are those of the label being edited, which may keep its name. */
export function checkLabel(
  catalog: Catalog,
  kind: LabelKind,
  draft: LabelDraft,
  reservedNames: readonly string[],
  ownIds: readonly string[] = [],
) {
  const taken = labelsOf(catalog, kind)
    .filter(({ ids }) => !ids.some((id) => ownIds.includes(id)))
    .flatMap(namesOf)
    .map(nameKey);
  const reserved = reservedNames.map(nameKey);
  const name = textField(NAME_LIMIT[kind])
    .superRefine(rule((text) => INVISIBLE.test(text) && { code: 'required' }))
    .superRefine(rule((text) => kind === 'tag' && text.includes(';') && { code: 'semicolon' }))
    .superRefine(rule((text) => reserved.includes(nameKey(text)) && { code: 'reservedName' }))
    .superRefine(rule((text) => taken.includes(nameKey(text)) && { code: 'duplicateName' }));
  return checkForm(z.object({ name, color: z.string() }), draft);
}

/** Tags beyond the limit, from sync or a lost premium, are kept; only a new one is refused. */
export const hasRoomForTag = ({ tags }: Catalog, premium: boolean) =>
  premium || tags.length < LIMITS.freeTags;

/** The first of the colours that these labels use least. */
export function freshColor(labels: readonly Label[]): string {
  const used = labels.map(({ color }) => colorName(color));
  const uses = (name: string) => used.filter((one) => one === name).length;
  return LABEL_COLORS[COLOR_NAMES.reduce((best, name) => (uses(name) < uses(best) ? name : best))];
}
