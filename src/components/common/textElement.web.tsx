import { cssSheet, domStyle } from './domStyle';
import type { TextProps } from './textElement';

/** One DOM element. react-native-web's Text would add hooks for presses and layout, and providers. */
export function textElement(props: TextProps) {
  const { style, testID, numberOfLines, accessibilityLabel, ...others } = props;
  const { selectable, allowFontScaling, maxFontSizeMultiplier, ...attributes } = others;
  const Tag = props.role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'div';
  const cut =
    numberOfLines === 1
      ? styles.oneLine
      : !!numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }];
  return (
    <Tag
      dir="auto"
      data-testid={testID}
      {...domStyle([styles.reset$raw, cut, style])}
      {...attributes}
    />
  );
}

const CUT = { maxWidth: '100%', textOverflow: 'ellipsis' };

const styles = cssSheet({
  reset$raw: {
    display: 'inline',
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    border: '0 solid',
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { ...CUT, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' },
  clamped: { ...CUT, overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
});
