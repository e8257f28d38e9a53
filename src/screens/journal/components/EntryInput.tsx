import { t } from 'i18next';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { Platform, Pressable, type ScrollView, TextInput } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Chip, Chips } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { isBlank } from '@/domain/journal/content';
import { MIN_TOUCH_SIZE, space, themed, type, useColors } from '@/theme';
import { useCaretInView } from '../hooks/useCaretInView';
import { useEditorState } from '../hooks/useEditorState';
import { useFieldText } from '../hooks/useFieldText';
import { OWN_DIRECTION } from '../logic/direction';

/** A phone's field grows with its text. A browser's has to be told to. */
const GROWS: object = Platform.select({
  web: { fieldSizing: 'content', overflow: 'hidden', flexShrink: 0 },
  default: {},
});

interface Props {
  editor: EntryEditor;
  writable: boolean;
  scrollRef: RefObject<ScrollView | null>;
  /** What follows the words. A touch on the blank paper under it starts writing too. */
  children: ReactNode;
}

/** The words, straight on the page. A prompt is only a placeholder until it is used. */
export function EntryInput({ editor, writable, scrollRef, children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const field = useRef<TextInput>(null);
  const value = useFieldText(editor, field);
  const caretProps = useCaretInView(scrollRef);
  const isEmpty = useEditorState(editor, ({ content }) => content.text === '');
  const [isNew] = useState(() => isBlank(editor.state.getState().content));
  const [turn, setTurn] = useState(() => Math.floor(Math.random() * 1000));
  const prompts = isEmpty && writable ? t('journal.prompts', { returnObjects: true }) : undefined;
  const prompt = prompts?.[turn % prompts.length];
  const focus = () => field.current?.focus();

  function takePrompt() {
    editor.edit({ text: `${prompt}\n\n` });
    focus();
  }

  return (
    <>
      {/* Android disables a read-only field, and its text then cannot be copied. */}
      {!writable && Platform.OS === 'android' ? (
        <Typography selectable kind="prose" testID="journal-text">
          {value}
        </Typography>
      ) : (
        <TextInput
          ref={field}
          multiline
          scrollEnabled={false}
          readOnly={!writable}
          testID="journal-text"
          aria-label={t('journal.text')}
          autoFocus={isNew}
          maxFontSizeMultiplier={2}
          placeholder={prompt}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={(text) => editor.edit({ text })}
          style={styles.field}
          {...caretProps}
        />
      )}
      {prompt && (
        <Chips>
          <Chip testID="journal-prompt" label={t('journal.usePrompt')} onPress={takePrompt} />
          <IconButton
            variant="bare"
            icon="shuffle"
            label={t('journal.anotherPrompt')}
            onPress={() => setTurn(turn + 1)}
          />
        </Chips>
      )}
      {children}
      <Pressable accessible={false} tabIndex={-1} onPress={focus} style={styles.blank} />
    </>
  );
}

const useStyles = themed((colors) => ({
  field: {
    ...type.prose,
    ...OWN_DIRECTION,
    ...GROWS,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  blank: { flexGrow: 1, cursor: 'auto' },
}));
