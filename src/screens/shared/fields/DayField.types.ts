import type { FrameProps } from '@/components/common/FieldFrame';
import type { Day } from '@/domain/days';

export interface DayFieldProps extends FrameProps {
  /** Empty while no day is chosen. A browser lets any date be typed, so check it on save. */
  value: Day;
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
  testID?: string;
}
