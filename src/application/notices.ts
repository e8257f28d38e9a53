import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bout } from '@/domain/progress/bout';
import type { Cheer } from '@/domain/progress/cheers';
import type { Clock } from '@/services/types/device';

const NOTICE_MS = 5000;
/** How long a finger that set off for a toast may still be on its way. */
const LATE_TAP_MS = 1500;

export type NoticeContent =
  /** There is one at most, for the newest item. */
  | { kind: 'logged'; itemId: string; quantity: number }
  | { kind: 'undo'; text: string; undo(): Promise<unknown> }
  | { kind: 'info'; text: string }
  /** Stays until it is retried or dismissed. There is one at most. */
  | { kind: 'failed'; error: unknown; retry?(): void };

export type Notice = NoticeContent & { key: number };

export interface Notices {
  state: StoreApi<{
    /** Oldest first. */
    notices: Notice[];
    /** A toast with buttons has just run out of time. */
    justExpired: boolean;
    /** What is being celebrated. */
    cheer: Cheer | null;
    /** The bout of the last tap. */
    bout: Bout | null;
  }>;
  show(content: NoticeContent): void;
  dismiss(which: (notice: Notice) => boolean): void;
  /** While nothing can draw toasts. Their time starts when the returned function is called. */
  hold(): () => void;
}

/** Toasts and celebrations. They live here so that they outlast a change of screen. */
export function createNotices(clock: Clock): Notices {
  const state: Notices['state'] = createStore(() => ({
    notices: [],
    justExpired: false,
    cheer: null,
    bout: null,
  }));
  let nextKey = 0;
  let held = false;
  let cancelLate: (() => void) | undefined;

  const dismiss: Notices['dismiss'] = (which) => {
    const { notices } = state.getState();
    if (notices.some(which)) state.setState({ notices: notices.filter((one) => !which(one)) });
  };

  function expire(key: number) {
    const { notices } = state.getState();
    const notice = notices.find((one) => one.key === key);
    if (!notice) return;
    const justExpired = notice.kind !== 'info';
    state.setState({ notices: notices.filter((one) => one !== notice), justExpired });
    cancelLate?.();
    cancelLate = clock.after(LATE_TAP_MS, () => state.setState({ justExpired: false }));
  }

  function startTime({ kind, key }: Notice) {
    if (kind !== 'failed') clock.after(NOTICE_MS, () => expire(key));
  }

  return {
    state,
    dismiss,
    show(content) {
      const notice = { ...content, key: nextKey++ };
      const others = state
        .getState()
        .notices.filter(({ kind }) => kind === 'undo' || kind !== content.kind);
      state.setState({ notices: [...others, notice] });
      if (!held) startTime(notice);
    },
    hold() {
      held = true;
      return () => {
        held = false;
        state.getState().notices.forEach(startTime);
      };
    },
  };
}
