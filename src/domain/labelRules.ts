import * as z from 'zod';
import { type Catalog, namesOf } from './catalog';
import { checkForm, rule, textField } from './forms';
import { type LabelDraft, type LabelKind, labelsOf, NAME_LIMIT } from './labelForm';
import { nameKey } from './text';

const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060]*$/;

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
