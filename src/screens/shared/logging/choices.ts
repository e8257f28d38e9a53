import { t } from 'i18next';
import type { Choice } from '@/components/common/ChoiceField';
import type { Catalog } from '@/domain/catalog';
import { type Outcome, OUTCOMES } from '@/domain/outcomes';

export const categoryChoices = ({ categories }: Catalog): Choice<string | null>[] => [
  { value: null, label: t('common.uncategorised') },
  ...categories.map(({ id, name, color }) => ({ value: id, label: name, color })),
];

export const outcomeChoices = (): Choice<Outcome>[] =>
  OUTCOMES.map((value) => ({ value, label: t(`outcomes.${value}`) }));
