import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/services/types/device';

const NOTICE_MS = 5000;
const CHEER_MS = 2600;

export type NoticeContent =
  /** There is one at most, for the newest item. */
  | { kind: 'logged'; itemId: string; quantity: number }
  | { kind: 'undo'; text: string; undo(): Promise<unknown> }
  | { kind: 'info'; text: string }
  /** Stays until it is retried or dismissed. There is one at most. */
  | { kind: 'failed'; error: unknown; retry?(): void };

export type Notice = NoticeContent & { key: number };

export interface Notices {
  /** `notices` is oldest first; `cheer` is the milestone being celebrated. */
  state: StoreApi<{ notices: Notice[]; cheer: number | null }>;
  show(content: NoticeContent): void;
  dismiss(which: (notice: Notice) => boolean): void;
  cheer(milestone: number): void;
}

/** Toasts and celebrations. They live here so that they outlast a change of screen. */
export function createNotices(clock: Clock): Notices {
  const state: Notices['state'] = createStore(() => ({ notices: [], cheer: null }));
  let nextKey = 0;
  let cancelCheer: (() => void) | undefined;

  const dismiss: Notices['dismiss'] = (which) => {
    const { notices } = state.getState();
    if (notices.some(which)) state.setState({ notices: notices.filter((one) => !which(one)) });
  };

  return {
    state,
    dismiss,
    show(content) {
      const key = nextKey++;
      const others = state
        .getState()
        .notices.filter(({ kind }) => kind === 'undo' || kind !== content.kind);
      state.setState({ notices: [...others, { ...content, key }] });
      if (content.kind !== 'failed')
        clock.after(NOTICE_MS, () => dismiss((one) => one.key === key));
    },
    cheer(milestone) {
      cancelCheer?.();
      state.setState({ cheer: milestone });
      cancelCheer = clock.after(CHEER_MS, () => state.setState({ cheer: null }));
    },
  };
}
