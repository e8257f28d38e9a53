import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '../../shared/Screen';
import { ItemList } from './ItemList';
import { SelectionBar } from './SelectionBar';

interface Props extends ComponentProps<typeof ItemList> {
  title: string;
  hasItems: boolean;
  /** In the header, while nothing is being selected. */
  link?: ReactNode;
  /** Gives way to the selection's bar. */
  footer?: ReactNode;
}

/** A screen that is one list of items, with the controls for selecting among them. */
export function ListScreen({ title, hasItems, link, footer, ...list }: Props) {
  const { selected, start, stop } = list.selection;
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
              onPress={selected ? stop : () => start([])}
            />
          )}
        </>
      }
      footer={selected ? <SelectionBar selected={selected} onDone={stop} /> : footer}
    >
      <ItemList {...list} />
    </Screen>
  );
}
