import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { checkDayRange, type DayRange } from '@/domain/itemFilter';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../../shared/fields/DayField';
import { useBoard, useToday } from '../../shared/hooks/useBoard';
import { quickRanges, rangeText } from '../logic/ranges';

interface Props {
  value: DayRange;
  onChange(range: DayRange): void;
}

function RangeSheet({ value, onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const weekStart = useBoard((board) => board.weekStart);
  const [range, setRange] = useState(value);
  const [refused, setRefused] = useState(false);
  const checked = checkDayRange(range);
  const problems = refused && !checked.ok ? checked.problems : {};

  function apply({ from, to }: DayRange) {
    onClose();
    onChange({ from, to });
  }

  return (
    <Sheet
      title={t('common.date')}
      onClose={onClose}
      confirm={{
        label: t('items.filters.apply'),
        onPress: () => (checked.ok ? apply(range) : setRefused(true)),
      }}
    >
      <Chips role="group" aria-label={t('items.filters.quick')}>
        {quickRanges(today, weekStart).map((quick) => (
          <Chip
            key={quick.id}
            testID={`filter-date-${quick.id}`}
            label={quick.label}
            onPress={() => apply(quick)}
          />
        ))}
      </Chips>
      {(['from', 'to'] as const).map((end) => (
        <DayField
          key={end}
          testID={`filter-${end}`}
          label={t(`items.filters.${end}`)}
          value={range[end] ?? ''}
          error={problemText(problems[end])}
          onChange={(day) => setRange({ ...range, [end]: day || undefined })}
        />
      ))}
    </Sheet>
  );
}

export function DateFilter(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = rangeText(props.value, useToday());
  const label = t('common.date');
  return (
    <>
      <Chip
        testID="filter-date"
        label={t('common.labelled', { label, value: text ?? t('items.filters.anyTime') })}
        text={text ?? label}
        selected={!!text}
        onPress={() => setOpen(true)}
      />
      {open && <RangeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
