import { t } from 'i18next';
import { useRef, useState } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { isBlank } from '@/domain/journal/content';
import { radius, space, themed, type, useColors } from '@/theme';
import { useEditorState } from '../hooks/useEditorState';
import { OWN_DIRECTION } from '../logic/direction';

/** The words of an entry that cannot be edited. */
export function ReadOnlyEntry({ editor }: { editor: EntryEditor }) {
  const styles = useStyles();
  const text = useEditorState(editor, ({ content }) => content.text);
  // Android disables a read-only field, which then neither scrolls nor lets its text be copied.
  return Platform.OS === 'android' ? (
    <ScrollView style={styles.frame} contentContainerStyle={styles.margins}>
      <Typography testID="journal-text" selectable>
        {text}
      </Typography>
    </ScrollView>
  ) : (
    <TextInput
      multiline
      readOnly
      testID="journal-text"
      aria-label={t('journal.text')}
      maxFontSizeMultiplier={2}
      value={text}
      style={[styles.frame, styles.margins, styles.field]}
    />
  );
}

/**
 * The field fills the room above the keyboard and scrolls by itself, so the system keeps
 * the caret in view. A prompt is only a placeholder until it is used.
 */
export function EntryInput({ editor }: { editor: EntryEditor }) {
  const styles = useStyles();
  const colors = useColors();
  const field = useRef<TextInput>(null);
  const text = useEditorState(editor, ({ content }) => content.text);
  const [isNew] = useState(() => isBlank(editor.state.getState().content));
  const [prompts] = useState(() => t('journal.prompts', { returnObjects: true }));
  const [turn, setTurn] = useState(() => Math.floor(Math.random() * prompts.length));
  const [focused, setFocused] = useState(false);
  const prompt = prompts[turn % prompts.length];

  function takePrompt() {
    editor.edit({ text: `${prompt}\n\n` });
    field.current?.focus();
  }

  return (
    <View style={[styles.frame, focused && styles.focused]}>
      <TextInput
        ref={field}
        multiline
        testID="journal-text"
        aria-label={t('journal.text')}
        autoFocus={isNew}
        maxFontSizeMultiplier={2}
        placeholder={prompt}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={(typed) => editor.edit({ text: typed })}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.margins, styles.field, styles.ringless]}
      />
      {text === '' && (
        <View style={styles.prompts}>
          <Button
            variant="plain"
            testID="journal-prompt"
            label={t('journal.usePrompt')}
            onPress={takePrompt}
            style={styles.use}
          />
          <IconButton
            variant="bare"
            icon="shuffle"
            label={t('journal.anotherPrompt')}
            onPress={() => setTurn(turn + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    flex: 1,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.outline },
  margins: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  field: {
    ...type.body,
    ...OWN_DIRECTION,
    flex: 1,
    minHeight: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  // The frame's border shows the focus.
  ringless: { outlineStyle: 'solid', outlineWidth: 0 },
  prompts: {
    borderTopWidth: 1,
    borderColor: colors.page,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  use: { flexShrink: 1 },
}));
