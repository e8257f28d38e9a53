const FORM = /(_ordinal)?_(zero|one|two|few|many|other)$/;

const flatten = (value, path = []) =>
  typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, [...path, key]));

/** Each key's texts by plural form. A key with no suffix has the form `bare`. */
export function messagesOf(texts) {
  const messages = new Map();
  for (const [path, text] of flatten(texts)) {
    const [, ordinal, form = 'bare'] = FORM.exec(path) ?? [];
    const key = path.replace(FORM, '');
    const forms = { ...messages.get(key)?.forms, [form]: text };
    messages.set(key, { type: ordinal ? 'ordinal' : 'cardinal', forms });
  }
  return messages;
}

const COUNT = '{{count, number}}';
const placeholdersIn = (text) => text.match(/\{\{.*?\}\}/g) ?? [];
const isPlural = (forms) => Object.keys(forms).some((form) => form !== 'bare');

/** i18next falls back on the bare key, which may stand for `other` and for a form of millions. */
function formFaults(language, { type, forms }) {
  const rules = new Intl.PluralRules(language, { type });
  const all = rules.resolvedOptions().pluralCategories;
  const everyday = Array.from({ length: 200 }, (_, count) => rules.select(count));
  const needed = all.filter((form) => !forms.bare || (form !== 'other' && everyday.includes(form)));
  return [
    ...needed.filter((form) => !(form in forms)).map((form) => `lacks the form _${form}`),
    ...Object.keys(forms)
      .filter((form) => !['bare', 'zero', ...all].includes(form))
      .map((form) => `has the extra form _${form}`),
  ];
}

function messageFaults(language, source, message) {
  const known = Object.values(source.forms).flatMap(placeholdersIn);
  const isCounted = isPlural(source.forms) || known.includes(COUNT);
  if (isPlural(message.forms) && !isCounted) return ['has plural forms and no count'];
  const faults = [source, message].some(({ forms }) => isPlural(forms))
    ? formFaults(language, { ...message, type: source.type })
    : [];
  for (const [form, text] of Object.entries(message.forms)) {
    const used = placeholdersIn(text);
    const mayLack = (one) => one === COUNT && (form === 'one' || form === 'zero');
    const mayAdd = (one) => one === COUNT && isCounted;
    if (!text.trim()) faults.push('is empty');
    for (const one of known) if (!used.includes(one) && !mayLack(one)) faults.push(`lacks ${one}`);
    for (const one of used) if (!known.includes(one) && !mayAdd(one)) faults.push(`adds ${one}`);
  }
  return [...new Set(faults)];
}

/** How a translation differs from the English in its keys, lists, plural forms and placeholders. */
export function faultsOf(language, english, translation) {
  const [sources, messages] = [english, translation].map(messagesOf);
  return [...new Set([...sources.keys(), ...messages.keys()])].flatMap((key) => {
    if (!messages.has(key)) return `${key} is missing`;
    if (!sources.has(key)) return `${key} is extra`;
    return messageFaults(language, sources.get(key), messages.get(key)).map(
      (one) => `${key} ${one}`,
    );
  });
}
