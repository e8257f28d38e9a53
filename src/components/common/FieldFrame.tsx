import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themed, type } from '@/theme';
import { announce } from '../announce';
import { Typography } from './Typography';

export interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FrameProps & { children: ReactNode }) {
  useEffect(() => {
    if (error) announce(`${label}. ${error}`);
  }, [label, error]);
  const note = error ?? hint;
  return (
    <View style={styles.frame}>
      <Typography kind="captionStrong" tone="muted">
        {label}
      </Typography>
      {children}
      {note ? (
        <Typography kind={error ? 'captionStrong' : 'caption'} tone={error ? 'danger' : 'muted'}>
          {note}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

/** The box that text and date fields share. */
export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // No line height: iOS sets a one-line field's text off centre when it has one.
  text: { fontFamily: type.body.fontFamily, fontSize: type.body.fontSize, color: colors.text },
  invalid: { borderColor: colors.danger },
}));
