import type { Day } from '@/domain/days';
import type { FrameProps } from './FieldFrame';

export interface DayFieldProps extends FrameProps {
  /** Empty while no day is chosen. A browser lets any date be typed, so check it on save. */
  value: Day;
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
  testID?: string;
}
