import type { ReactNode } from 'react';
import { Chip, Chips } from './Chip';
import type { Choice } from './ChoiceField';
import { ModalDialog } from './ModalDialog';

interface Props<T> {
  title: string;
  choices: readonly (Choice<T> & { testID?: string })[];
  value: T;
  onChange(value: T): void;
  onClose(): void;
  /** Shown above the choices. */
  children?: ReactNode;
}

/** A dialog that closes as soon as one of its choices is made. */
export function ChoiceDialog<T>({ title, choices, value, onChange, onClose, children }: Props<T>) {
  function choose(chosen: T) {
    onClose();
    onChange(chosen);
  }
  return (
    <ModalDialog title={title} onClose={onClose}>
      {children}
      {choices.length > 0 && (
        <Chips role="radiogroup" aria-label={title}>
          {choices.map(({ value: own, ...chip }) => (
            <Chip
              key={String(own)}
              role="radio"
              selected={own === value}
              onPress={() => choose(own)}
              {...chip}
            />
          ))}
        </Chips>
      )}
    </ModalDialog>
  );
}
