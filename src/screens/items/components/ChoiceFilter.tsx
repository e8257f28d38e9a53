import { t } from 'i18next';
import { useState } from 'react';
import { Chip } from '@/components/common/Chip';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import type { Choice } from '@/components/common/ChoiceField';
import { Typography } from '@/components/common/Typography';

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
  const [open, setOpen] = useState(false);
  const any: Choice<undefined> = { value: undefined, label: t('items.filters.any') };
  const chosen = choices.find((choice) => choice.value === value);
  const offered = [any, ...choices].map((choice) => ({
    ...choice,
    testID: `${testID}-${choice === any ? 'any' : (choice.value ?? 'none')}`,
  }));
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
        <ChoiceDialog<T | undefined>
          title={label}
          choices={choices.length > 0 ? offered : []}
          value={chosen?.value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        >
          {choices.length === 0 && <Typography tone="muted">{emptyText}</Typography>}
        </ChoiceDialog>
      )}
    </>
  );
}
