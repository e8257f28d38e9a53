import { useState } from 'react';
import { type Span, spans } from '@/domain/clusters';

const NONE: Span[] = [];

/** The clusters that show their items. They close when the list, named by `listKey`, becomes another. */
export function useOpenedClusters(listKey: string) {
  const [state, setState] = useState({ listKey, opened: NONE });
  if (state.listKey !== listKey) setState({ listKey, opened: NONE });

  const setOpen = ({ newest, oldest }: Span, open: boolean) => {
    setState((earlier) => {
      const others = earlier.opened.filter((span) => !spans(span, newest));
      return { ...earlier, opened: open ? [...others, { newest, oldest }] : others };
    });
  };
  return { opened: state.opened, setOpen };
}
