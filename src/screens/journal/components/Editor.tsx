import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Writer } from '@/application/journal/writer.types';
import { Action } from '@/components/common/Action';
import { RoundAction } from '@/components/common/RoundAction';
import { useColumn } from '@/components/layout/useColumn';
import { space, useTextScale } from '@/theme';
import { Screen } from '../../shared/Screen';
import { useCramped } from '../hooks/useCramped';
import { usePage } from '../hooks/usePage';
import { useSitting } from '../hooks/useSitting';
import { DayItems } from './DayItems';
import { EntryDetails } from './EntryDetails';
import { EntryNotes } from './EntryNotes';
import { Paper, ReadOnlyPaper } from './Paper';

/** At the usual text size: three lines and the line under them. */
const LEAST_PAPER = 124;

export function Editor({ writer, writable }: { writer: Writer; writable: boolean }) {
  const { t } = useTranslation();
  const column = useColumn();
  const { typing, cramped } = useCramped();
  const { exists, leave, remove, split } = useSitting(writer);
  const day = usePage(writer, ({ words }) => words.day);
  const offered = usePage(writer, ({ status }) => status === 'offered');
  const textScale = Math.min(2, useTextScale());
  const minHeight = LEAST_PAPER * (typing ? 1 : textScale);

  function keep() {
    writer.edit({});
    void writer.flush();
  }

  function finish() {
    if (typing) return Keyboard.dismiss();
    if (offered) keep();
    leave();
  }

  return (
    <Screen
      unscrolled
      title={t('journal.entry')}
      actions={
        writable && (
          <>
            {exists && (
              <RoundAction
                testID="journal-delete"
                icon="trash-outline"
                label={t('journal.delete')}
                onPress={remove}
              />
            )}
            <RoundAction
              testID="journal-done"
              look="primary"
              icon="checkmark"
              label={t('common.done')}
              onPress={finish}
            />
          </>
        )
      }
    >
      <View style={[column.style, styles.column]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.details}
          contentContainerStyle={styles.stack}
        >
          <EntryNotes writer={writer} writable={writable} onSplit={split} />
          <EntryDetails writer={writer} writable={writable} cramped={cramped} />
        </ScrollView>
        <View style={[styles.page, { minHeight }]}>
          {writable ? <Paper writer={writer} /> : <ReadOnlyPaper writer={writer} />}
        </View>
        {!cramped && <DayItems day={day} />}
        {offered && writable && (
          <Action testID="journal-keep" label={t('journal.keep')} onPress={keep} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm, paddingBottom: space.md },
  details: { flexGrow: 0, flexShrink: 1 },
  stack: { gap: space.sm, paddingTop: 2 },
  page: { flex: 1 },
});
