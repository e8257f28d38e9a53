import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';
import { useInView } from '@/components/layout/inView';

export interface Question {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

type Open = Question & { resolve(yes: boolean): void };

const AskContext = createContext<Dispatch<SetStateAction<Open | null>>>(() => {});

/**
 * Asks a yes-or-no question in a dialog. Close any open `Sheet` first. If the screen that asked
 * goes away, the answer is no.
 */
export function useAsk() {
  const setOpen = useContext(AskContext);
  const asked = useRef<Open>(null);
  const inView = useInView();
  useEffect(() => (inView ? () => asked.current?.resolve(false) : undefined), [inView]);
  return useCallback(
    (question: Question) =>
      new Promise<boolean>((settle) => {
        const open: Open = {
          ...question,
          resolve(yes) {
            setOpen((current) => (current === open ? null : current));
            settle(yes);
          },
        };
        asked.current?.resolve(false);
        asked.current = open;
        setOpen(open);
      }),
    [setOpen],
  );
}

export function AskProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Open | null>(null);
  return (
    <AskContext value={setOpen}>
      {children}
      {open && (
        <Sheet
          title={open.title}
          closeLabel={open.cancel}
          onClose={() => open.resolve(false)}
          confirm={{ label: open.confirm, danger: open.danger, onPress: () => open.resolve(true) }}
        >
          {open.body && <Copy tone="muted">{open.body}</Copy>}
        </Sheet>
      )}
    </AskContext>
  );
}
