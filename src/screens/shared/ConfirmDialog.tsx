import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';

export interface ConfirmOptions {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

type Open = ConfirmOptions & { resolve(yes: boolean): void };

const ConfirmContext = createContext<Dispatch<SetStateAction<Open | null>>>(() => {});

/**
 * Asks a yes-or-no question in a dialog. Close any open `ModalDialog` first. If the screen that asked
 * goes away, the answer is no.
 */
export function useConfirm() {
  const setOpen = useContext(ConfirmContext);
  const asked = useRef<Open>(null);
  const inView = useInView();
  useEffect(() => (inView ? () => asked.current?.resolve(false) : undefined), [inView]);
  return (options: ConfirmOptions) =>
    new Promise<boolean>((settle) => {
      const open: Open = {
        ...options,
        resolve(yes) {
          setOpen((current) => (current === open ? null : current));
          settle(yes);
        },
      };
      asked.current?.resolve(false);
      asked.current = open;
      setOpen(open);
    });
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Open | null>(null);
  return (
    <ConfirmContext value={setOpen}>
      {children}
      {open && (
        <ModalDialog
          title={open.title}
          closeLabel={open.cancel}
          onClose={() => open.resolve(false)}
          confirm={{ label: open.confirm, danger: open.danger, onPress: () => open.resolve(true) }}
        >
          {open.body && <Typography tone="muted">{open.body}</Typography>}
        </ModalDialog>
      )}
    </ConfirmContext>
  );
}
