import { type Day, laterDay } from '@/domain/days';
import { dateOnClocks } from '@/domain/progress/lateNight';
import { useApp } from '../hooks/useApp';
import { useStoreValue, useToday } from '../hooks/useLiveState';
import type { DayFieldProps } from './DayField.types';

/** Until a late day ends, clocks show tomorrow's date. A field that stops at today takes it as today. */
export function useClockDate(props: DayFieldProps): DayFieldProps {
  const { ticker, calendar } = useApp();
  const today = useToday();
  const date = useStoreValue(ticker, ({ now }) => laterDay(today, dateOnClocks(calendar, now)));
  if (props.max !== today) return props;
  return {
    ...props,
    max: date,
    onChange: (day: Day) => props.onChange(day === date ? today : day),
  };
}
