import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '@/components/common/Chip';
import { PresetsSheet } from './PresetsSheet';
import { usePresetsSummary } from './usePresets';

interface Props {
  /** For a screen whose +1 has a category of its own. */
  outcomeOnly?: boolean;
  /** Another chip for the same line. */
  children?: ReactNode;
}

/** The line under a challenge's +1. Its chip shows the details for the next taps, and opens them. */
export function PresetChips({ outcomeOnly, children }: Props) {
  const [choosing, setChoosing] = useState(false);
  const { label, names, color } = usePresetsSummary(outcomeOnly);
  return (
    <Chips style={styles.line}>
      <Chip
        onHero
        testID="tap-details"
        label={label}
        text={names.join(' · ') || t('logging.details')}
        selected={names.length > 0}
        color={color}
        icon={color ? undefined : 'pricetag-outline'}
        onPress={() => setChoosing(true)}
      />
      {children}
      {choosing && (
        <PresetsSheet withoutCategory={outcomeOnly} onClose={() => setChoosing(false)} />
      )}
    </Chips>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
