import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import type { ItemRef } from '@/services/types/queries/items';
import { Screen } from '../../shared/Screen';
import { useSelection } from '../hooks/useSelection';
import { ItemList } from './ItemList';
import { SelectionBar } from './SelectionBar';

interface Props extends Omit<ComponentProps<typeof ItemList>, 'selection'> {
  title: string;
  hasItems: boolean;
  /** In the header, while nothing is being selected. */
  link?: ReactNode;
  /** Gives way to the selection's bar. */
  footer?: ReactNode;
  /** Selected when they are first given. */
  preselected?: readonly ItemRef[];
}

/** A screen that is one list of items, with the controls for selecting among them. */
export function ListScreen({ title, hasItems, link, footer, preselected, ...list }: Props) {
  const selection = useSelection(list.criteria, preselected);
  const { selected, start, stop } = selection;
  return (
    <Screen
      unscrolled
      title={title}
      actions={
        <>
          {!selected && link}
          {(hasItems || selected) && (
            <Button
              variant="plain"
              testID={selected ? 'selection-stop' : 'selection-start'}
              label={t(selected ? 'common.cancel' : 'items.select.start')}
              onPress={selected ? stop : start}
            />
          )}
        </>
      }
      footer={selected ? <SelectionBar selected={selected} onDone={stop} /> : footer}
    >
      <ItemList {...list} selection={selection} />
    </Screen>
  );
}
