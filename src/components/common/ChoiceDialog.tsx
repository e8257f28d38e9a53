import type { ReactNode } from 'react';
import { Choices, type ChoicesProps } from './ChoiceField';
import { ModalDialog } from './ModalDialog';

interface Props<T> extends Omit<ChoicesProps<T>, 'label'> {
  title: string;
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
        <Choices label={title} choices={choices} value={value} onChange={choose} />
      )}
    </ModalDialog>
  );
}
