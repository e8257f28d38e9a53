import { t } from 'i18next';
import { createStore, useStore } from 'zustand';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { createQueue } from '@/domain/queue';
import type { AskForTap } from '@/services/types/fileExchange';

const question = createStore<{ fileName: string; resolve(wanted: boolean): void } | null>(
  () => null,
);
const inTurn = createQueue();

export const askForTap: AskForTap = (fileName) =>
  inTurn(() =>
    new Promise<boolean>((resolve) => question.setState({ fileName, resolve }, true)).finally(() =>
      question.setState(null, true),
    ),
  );

/** Gets the tap that a browser's share sheet needs, on whichever screen long work finds the user. */
export function FileReady() {
  const asked = useStore(question);
  return (
    asked && (
      <ModalDialog
        title={t('transfer.ready.title')}
        onClose={() => asked.resolve(false)}
        confirm={{ label: t('transfer.ready.share'), onPress: () => asked.resolve(true) }}
      >
        <Typography tone="muted">{asked.fileName}</Typography>
      </ModalDialog>
    )
  );
}
