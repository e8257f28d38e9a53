import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/common/Button';

const MORE_AT_ONCE = 50;

interface Props<T> {
  list: readonly T[];
  first: number;
  render(one: T): ReactNode;
}

/** The start of a list that can be very long, and a button that shows more of it. */
export function FirstFew<T>({ list, first, render }: Props<T>) {
  const [shown, setShown] = useState(first);
  return (
    <>
      {list.slice(0, shown).map(render)}
      {list.length > shown && (
        <Button
          variant="plain"
          label={t('spreadsheet.showMore', { count: list.length - shown })}
          onPress={() => setShown(shown + MORE_AT_ONCE)}
        />
      )}
    </>
  );
}
