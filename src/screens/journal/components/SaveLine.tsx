import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { SaveStatus, EntryEditor } from '@/application/journal/editor.types';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { LIMITS } from '@/domain/limits';
import { type ColorName, space } from '@/theme';
import { useEditorState } from '../hooks/useEditorState';

const limit = LIMITS.journalText;
const COUNT_FROM = limit - 500;

const MARKS: Record<SaveStatus, [IconName, ColorName]> = {
  blank: ['ellipse-outline', 'muted'],
  offered: ['ellipse-outline', 'muted'],
  saving: ['ellipsis-horizontal-circle-outline', 'muted'],
  saved: ['checkmark-circle', 'success'],
  failed: ['alert-circle', 'danger'],
};

interface Props {
  editor: EntryEditor;
  /** Chosen photos are still on their way into the entry. */
  addingPhotos: boolean;
}

/** Whether the entry is saved, and how near the limit it is. */
export function SaveLine({ editor, addingPhotos }: Props) {
  const status = useEditorState(editor, (state) =>
    addingPhotos && state.status !== 'failed' ? 'saving' : state.status,
  );
  const length = useEditorState(editor, (state) => Math.max(COUNT_FROM - 1, state.length));
  const [icon, tone] = MARKS[status];
  return (
    <View style={styles.line}>
      <View style={styles.status}>
        <Icon name={icon} size={16} tone={tone} />
        <Typography testID="journal-status" kind="caption" tone={tone} style={styles.texts}>
          {t(`journal.status.${status}`)}
        </Typography>
      </View>
      {length >= COUNT_FROM && (
        <Typography
          testID="journal-counter"
          kind="captionStrong"
          tone={length > limit ? 'danger' : 'muted'}
          accessibilityLabel={t('journal.counterLabel', { length, limit })}
          style={styles.counter}
        >
          {t('journal.counter', { length, limit })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flexShrink: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
