import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Notice } from '@/application/notices';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useDeferredStoreValue, useStoreValue } from '../hooks/useLiveState';
import { FailedToast, LoggedToast, SpokenToast, UndoToast, UnsavedTapsToast } from './toasts';

/** One tap's toast is like the last one's here, so that a further tap renders only its words. */
const LOGGED = { kind: 'logged' } as const;
const listOf = ({ notices }: { notices: Notice[] }) =>
  notices.map((notice) => (notice.kind === 'logged' ? LOGGED : notice));

/**
 * The newest toast, at the foot of the screen. The Undo of a delete that a later toast has
 * displaced moves to the top of the area for the rest of its time, clear of the +1.
 */
export function NoticeArea({ lift = 0 }: { lift?: number }) {
  const { notices, taps } = useApp();
  const column = useColumn();
  const list = useDeferredStoreValue(notices.state, useShallow(listOf));
  const justExpired = useDeferredStoreValue(notices.state, (state) => state.justExpired);
  const [height, setHeight] = useState(0);
  const unsaved = useStoreValue(taps.failure, (failure) => failure);

  const newest = (unsaved ? list.filter(({ kind }) => kind === 'failed') : list).at(-1);
  const displaced = newest?.kind !== 'undo' && list.filter(({ kind }) => kind === 'undo').at(-1);
  const foot = [column.style, styles.area, { bottom: space.sm + lift }];
  if (!newest && !unsaved) {
    // Takes the tap that was meant for the toast, so that it cannot press what lay beneath.
    return (
      justExpired && (
        <View testID="toast-shield" collapsable={false} style={[foot, styles.shield, { height }]} />
      )
    );
  }
  return (
    <>
      {displaced && displaced.kind === 'undo' && (
        <View style={[column.style, styles.area, styles.top]}>
          <UndoToast notice={displaced} testID="toast-undo-earlier" />
        </View>
      )}
      <View style={foot} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {unsaved && !newest && <UnsavedTapsToast {...unsaved} />}
        {newest?.kind === 'logged' && <LoggedToast />}
        {newest?.kind === 'undo' && <UndoToast notice={newest} testID="toast-undo" />}
        {newest?.kind === 'info' && <SpokenToast text={newest.text} />}
        {newest?.kind === 'failed' && <FailedToast notice={newest} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  top: { top: 6 },
  shield: { pointerEvents: 'auto' },
});
