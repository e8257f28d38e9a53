import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useDeferredStoreValue, useStoreValue } from '../hooks/useLiveState';
import { FailedToast, LoggedToast, SpokenToast, UndoToast, UnsavedTapsToast } from './toasts';

/**
 * The newest toast, at the foot of the screen. The Undo of a delete that a later toast has
 * displaced moves over the header for the rest of its time, clear of the counts and the +1.
 */
export const NoticeArea = memo(function NoticeArea() {
  const { notices, taps } = useApp();
  const column = useColumn();
  const list = useDeferredStoreValue(notices.state, (state) => state.notices);
  const unsaved = useStoreValue(taps.failure, (failure) => failure);

  const newest = (unsaved ? list.filter(({ kind }) => kind === 'failed') : list).at(-1);
  const displaced = newest?.kind !== 'undo' && list.filter(({ kind }) => kind === 'undo').at(-1);
  if (!newest && !unsaved) return null;
  return (
    <>
      {displaced && displaced.kind === 'undo' && (
        <View style={[column.style, styles.area, styles.top]}>
          <UndoToast notice={displaced} testID="toast-undo-earlier" />
        </View>
      )}
      <View style={[column.style, styles.area, styles.bottom]}>
        {unsaved && !newest && <UnsavedTapsToast {...unsaved} />}
        {newest?.kind === 'logged' && <LoggedToast quantity={newest.quantity} />}
        {newest?.kind === 'undo' && <UndoToast notice={newest} testID="toast-undo" />}
        {newest?.kind === 'info' && <SpokenToast text={newest.text} />}
        {newest?.kind === 'failed' && <FailedToast notice={newest} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  top: { top: 6 },
  bottom: { bottom: space.sm },
});
