import { t } from 'i18next';
import { useState } from 'react';
import { Chip, Chips } from '@/components/common/Chip';
import { ModalDialog } from '@/components/common/ModalDialog';
import { checkDayRange } from '@/domain/dayRangeForm';
import type { DayRange } from '@/domain/itemFilter';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../../shared/fields/DayField';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';
import { quickRanges, rangeText } from '../logic/ranges';

interface Props {
  value: DayRange;
  onChange(range: DayRange): void;
}

function RangeDialog({ value, onChange, onClose }: Props & { onClose(): void }) {
  const today = useToday();
  const weekStart = useLiveState((liveState) => liveState.weekStart);
  const [range, setRange] = useState(value);
  const [refused, setRefused] = useState(false);
  const checked = checkDayRange(range);
  const problems = refused && !checked.ok ? checked.problems : {};

  function apply({ from, to }: DayRange) {
    onClose();
    onChange({ from, to });
  }

  return (
    <ModalDialog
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
    </ModalDialog>
  );
}

export function DateFilter(props: Props) {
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
      {open && <RangeDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
