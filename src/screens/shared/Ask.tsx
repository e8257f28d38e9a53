import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';

export interface Question {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/** Asks a yes-or-no question in a dialog. Close any open `Sheet` first. */
export const useAsk = () => useContext(AskContext);

export function AskProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<(Question & { resolve(yes: boolean): void }) | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) =>
        setOpen((earlier) => {
          earlier?.resolve(false);
          return { ...question, resolve };
        }),
      ),
    [],
  );

  function answer(yes: boolean) {
    open?.resolve(yes);
    setOpen(null);
  }

  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Sheet
          title={open.title}
          closeLabel={open.cancel}
          onClose={() => answer(false)}
          confirm={{ label: open.confirm, danger: open.danger, onPress: () => answer(true) }}
        >
          {open.body && <Copy tone="muted">{open.body}</Copy>}
        </Sheet>
      )}
    </AskContext>
  );
}
