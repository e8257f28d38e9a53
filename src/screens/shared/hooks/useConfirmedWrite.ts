import type { App } from '@/application/app';
import { type ConfirmOptions, useConfirm } from '../ConfirmDialog';
import { useApp } from './useApp';
import { useAttempt } from './useAttempt';

/** Asks a question, if there is one, and writes only after a yes. */
export function useConfirmedWrite(options?: Parameters<typeof useAttempt>[0]) {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt(options);
  return async (question: ConfirmOptions | null, write: (app: App) => Promise<unknown>) => {
    if (!question || (await confirm(question))) await attempt(() => write(app));
  };
}
