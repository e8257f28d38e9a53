import { type ComponentProps, useState } from 'react';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import type { IconName } from '@/components/common/Icon';
import { LinkRow } from '@/components/common/LinkRow';

interface Props<T> extends Omit<ComponentProps<typeof ChoiceDialog<T>>, 'onClose'> {
  icon: IconName;
  testID: string;
}

/** A row that names what is chosen, and opens the choices. */
export function ChoiceRow<T>({ icon, testID, ...dialog }: Props<T>) {
  const [open, setOpen] = useState(false);
  const { title, choices, value } = dialog;
  const detail = choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <LinkRow {...{ testID, icon, title, detail }} onPress={() => setOpen(true)} />
      {open && <ChoiceDialog {...dialog} onClose={() => setOpen(false)} />}
    </>
  );
}
