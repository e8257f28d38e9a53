import type { ReactNode } from 'react';
import { Chip, Chips } from './Chip';
import { FieldFrame } from './FieldFrame';

export interface Choice<T> {
  value: T;
  label: string;
  color?: string;
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange(value: T): void;
  error?: string;
  hint?: string;
  /** Shown after the choices, such as a chip that makes a new one. */
  children?: ReactNode;
}

/** One choice among a few, all in view. */
export function ChoiceField<T>({ choices, value, onChange, children, ...frame }: Props<T>) {
  return (
    <FieldFrame {...frame}>
      <Chips role="radiogroup" aria-label={frame.label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            color={choice.color}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
        {children}
      </Chips>
    </FieldFrame>
  );
}
