import { t } from 'i18next';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { presetsOn, setPresets } from '@/application/logging';
import { Chip } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { ModalDialog } from '@/components/common/ModalDialog';
import { categoryOf } from '@/domain/catalog';
import type { TapPresets } from '@/domain/settings';
import { space, useTextScale } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useCatalog, useLiveState } from '../hooks/useLiveState';
import { categoryChoices, outcomeChoices } from './choices';

interface Props {
  /** For a screen whose +1 has a category of its own. */
  outcomeOnly?: boolean;
  /** Another chip for the same line, which should be small when the line is `crowded`. */
  extra?(crowded: boolean): ReactNode;
}

/** The chips beside a +1, on a hero card. They give the taps that follow a category and outcome. */
export const PresetChips = memo(function PresetChips({ outcomeOnly, extra }: Props) {
  const app = useApp();
  const attempt = useAttempt();
  const catalog = useCatalog();
  const categoryId = useLiveState((liveState) => presetsOn(liveState, liveState.today).categoryId);
  const outcome = useLiveState((liveState) => presetsOn(liveState, liveState.today).outcome);
  const [choosing, setChoosing] = useState<'category' | 'outcome' | null>(null);
  const wraps = useTextScale() > 1.2;
  const category = categoryOf(catalog, categoryId);

  const choose = (changes: Partial<TapPresets>) =>
    attempt(() => setPresets(app, changes).finally(() => setChoosing(null)));

  const chip = (which: 'category' | 'outcome', value: string | undefined, color?: string) => (
    <Chip
      onHero
      testID={`chip-${which}`}
      label={t('common.labelled', {
        label: t(`common.${which}`),
        value: value ?? t('logging.none'),
      })}
      text={value ?? t(`common.${which}`)}
      selected={value !== undefined}
      color={color}
      onPress={() => setChoosing(which)}
      style={which === 'category' && styles.chip}
    />
  );

  return (
    <View style={[styles.line, wraps && styles.wrapping]}>
      {!outcomeOnly && chip('category', category?.name, category?.color)}
      {chip('outcome', outcome ? t(`outcomes.${outcome}`) : undefined)}
      {extra?.(!wraps && !!category && !!outcome)}
      {choosing && (
        <ModalDialog title={t('logging.nextTaps')} onClose={() => setChoosing(null)}>
          {choosing === 'category' ? (
            <ChoiceField
              label={t('common.category')}
              hint={t('logging.untilMidnight')}
              choices={categoryChoices(catalog)}
              value={categoryId}
              onChange={(id) => choose({ categoryId: id })}
            />
          ) : (
            <ChoiceField
              label={t('common.outcome')}
              hint={t('logging.untilMidnight')}
              choices={outcomeChoices()}
              value={outcome ?? 'undecided'}
              onChange={(value) => choose({ outcome: value === 'undecided' ? null : value })}
            />
          )}
        </ModalDialog>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', gap: 6, rowGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: { flexShrink: 1 },
});
