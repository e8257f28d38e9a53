import { FieldFrame } from '@/components/common/FieldFrame';
import { radius, space, type, useColors } from '@/theme';
import type { DayFieldProps } from './DayField.types';
import { useClockDate } from './useClockDate';

/** The browser's date picker, whose value is already a calendar day. */
export function DayField(props: DayFieldProps) {
  const { value, onChange, min, max, testID, ...frame } = useClockDate(props);
  const colors = useColors();
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        data-testid={testID}
        aria-label={frame.label}
        aria-invalid={!!frame.error}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 48,
          padding: `0 ${space.md}px`,
          border: `1px solid ${frame.error ? colors.danger : colors.outline}`,
          borderRadius: radius.button,
          background: colors.card,
          color: colors.text,
          fontFamily: type.body.fontFamily,
          fontSize: type.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
