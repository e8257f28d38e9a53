import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { presetsOn, setPresets } from '@/application/logging/commands';
import { Chip } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { categoryOf, tagsOf } from '@/domain/catalog';
import type { TapPresets } from '@/domain/settings';
import { space, useTextScale } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useCatalog, useLiveState } from '../hooks/useLiveState';
import { categoryChoices, outcomeChoices } from './choices';
import { TagChoice } from './TagChoice';

interface Props {
  /** For a screen whose +1 has a category of its own. */
  outcomeOnly?: boolean;
  /** In a column, for standing beside the +1. */
  stacked?: boolean;
  /** Another chip for the same line. */
  children?: ReactNode;
}

/**
 * The chips beside a +1, on a hero card. They give the taps that follow a category and an outcome.
 * A tag shares the category's chip, so that the line stays short.
 */
export function PresetChips({ outcomeOnly, stacked, children }: Props) {
  const app = useApp();
  const attempt = useAttempt();
  const catalog = useCatalog();
  const { categoryId, outcome, tagId } = useLiveState(
    useShallow((liveState) => presetsOn(liveState, liveState.today)),
  );
  const [choosing, setChoosing] = useState<'category' | 'outcome' | null>(null);
  const wraps = useTextScale() > 1.15;
  const category = outcomeOnly ? undefined : categoryOf(catalog, categoryId);
  const [tag] = tagsOf(catalog, tagId ? [tagId] : []);

  const choose = (changes: Partial<TapPresets>) =>
    attempt(() => setPresets(app, changes).finally(() => setChoosing(null)));

  function chip(which: 'category' | 'outcome', name: string | undefined) {
    const holdsTag = (which === 'outcome') === !!outcomeOnly;
    // The tag comes first: if the words are cut, the category still has its colour.
    const value = [holdsTag && tag?.name, name].filter(Boolean).join(' · ');
    return (
      <Chip
        onHero
        testID={`chip-${which}`}
        label={t('common.labelled', {
          label: t(`common.${which}`),
          value: value || t('logging.none'),
        })}
        text={value || t(`common.${which}`)}
        selected={value !== ''}
        color={which === 'category' ? category?.color : undefined}
        icon={holdsTag && tag ? 'pricetag-outline' : undefined}
        onPress={() => setChoosing(which)}
        style={holdsTag && !stacked && styles.shrinking}
      />
    );
  }

  return (
    <View style={stacked ? styles.column : [styles.line, wraps && styles.wrapping]}>
      {!outcomeOnly && chip('category', category?.name)}
      {chip('outcome', outcome ? t(`outcomes.${outcome}`) : undefined)}
      {children}
      {choosing && (
        <ModalDialog title={t('logging.nextTaps')} onClose={() => setChoosing(null)}>
          {choosing === 'category' ? (
            <ChoiceField
              label={t('common.category')}
              choices={categoryChoices(catalog)}
              value={categoryId}
              onChange={(id) => choose({ categoryId: id })}
            />
          ) : (
            <ChoiceField
              label={t('common.outcome')}
              choices={outcomeChoices()}
              value={outcome ?? 'undecided'}
              onChange={(value) => choose({ outcome: value === 'undecided' ? null : value })}
            />
          )}
          {(choosing === 'category' || outcomeOnly) && (
            <TagChoice
              value={tagId}
              onChange={(id) => choose({ tagId: id })}
              onLeave={() => setChoosing(null)}
            />
          )}
          <Typography kind="caption" tone="muted">
            {t('home.chipsHint')}
          </Typography>
        </ModalDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', gap: 6, rowGap: space.sm },
  column: { flex: 1, maxWidth: 200, gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
});
