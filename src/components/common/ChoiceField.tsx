import type { ReactNode } from 'react';
import { Chip, Chips } from './Chip';
import { FieldFrame, type FrameProps } from './FieldFrame';

export interface Choice<T> {
  value: T;
  label: string;
  color?: string;
  testID?: string;
}

export interface ChoicesProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange(value: T): void;
  /** Shown after the choices, such as a chip that makes a new one. */
  children?: ReactNode;
}

/** One choice among a few, all in view. Only a screen reader is given the label. */
export function Choices<T>({ label, choices, value, onChange, children }: ChoicesProps<T>) {
  return (
    <Chips role="radiogroup" aria-label={label}>
      {choices.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          {...chip}
        />
      ))}
      {children}
    </Chips>
  );
}

export function ChoiceField<T>({ error, hint, ...choices }: ChoicesProps<T> & FrameProps) {
  return (
    <FieldFrame label={choices.label} error={error} hint={hint}>
      <Choices {...choices} />
    </FieldFrame>
  );
}
