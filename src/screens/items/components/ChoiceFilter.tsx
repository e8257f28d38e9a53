import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '@/components/common/Chip';
import type { Choice } from '@/components/common/ChoiceField';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  /** Undefined is any. */
  value: T | undefined;
  onChange(value: T | undefined): void;
  /** Shown when there is nothing to choose. */
  emptyText?: string;
  /** Each choice has this id followed by `-` and its value, or `-any`. */
  testID: string;
}

/** A chip that shows what is chosen, and opens the choices. */
export function ChoiceFilter<T>({ label, choices, value, onChange, emptyText, testID }: Props<T>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const any: Choice<undefined> = { value: undefined, label: t('items.filters.any') };
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        testID={testID}
        label={t('common.labelled', { label, value: (chosen ?? any).label })}
        text={chosen?.label ?? label}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {choices.length === 0 ? (
            <Copy tone="muted">{emptyText}</Copy>
          ) : (
            <Chips role="radiogroup" aria-label={label}>
              {[any, ...choices].map((choice) => (
                <Chip
                  key={String(choice.value)}
                  testID={`${testID}-${choice === any ? 'any' : (choice.value ?? 'none')}`}
                  role="radio"
                  label={choice.label}
                  color={choice.color}
                  selected={choice === (chosen ?? any)}
                  onPress={() => {
                    setOpen(false);
                    onChange(choice.value);
                  }}
                />
              ))}
            </Chips>
          )}
        </Sheet>
      )}
    </>
  );
}
