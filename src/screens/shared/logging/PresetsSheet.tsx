import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setPresets } from '@/application/logging/commands';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { type Choice, ChoiceField } from '@/components/common/ChoiceField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Typography } from '@/components/common/Typography';
import type { Label } from '@/domain/catalog';
import { NO_PRESETS } from '@/domain/presets';
import type { TapPresets } from '@/domain/settings';
import { space } from '@/theme';
import { NewLabelChip } from '../catalog/LabelFields';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useCatalog } from '../hooks/useLiveState';
import { outcomeChoices } from './choices';
import { logAndAnnounce } from './LogButton';
import { usePresets } from './usePresets';

const choiceOf = ({ id, name, color }: Label) => ({ value: id, label: name, color });

interface Props {
  /** For a screen whose +1 has a category of its own. */
  withoutCategory?: boolean;
  /** Of its own +1. */
  logTestID?: string;
  onClose(): void;
}

/** The details for the next taps. A choice holds at once, and logging from here saves the tap on Done. */
export function PresetsSheet({ withoutCategory, logTestID, onClose }: Props) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const { categories, tags } = useCatalog();
  const presets = usePresets();
  const [saving, setSaving] = useState(() => Promise.resolve());

  const choose = (changes: Partial<TapPresets>) =>
    attempt(() => {
      const write = setPresets(app, changes);
      setSaving(write);
      // The toast that tells of a failure would lie behind the sheet.
      write.catch(onClose);
      return write;
    });

  /** Waits for the last choice to be stored, so that no tap can overtake it. */
  const close = () => saving.then(onClose, onClose);
  const logAndClose = () => saving.then(() => logAndAnnounce(app)).then(onClose, onClose);

  /** Choosing what is already chosen takes it off. */
  const field = <Key extends keyof TapPresets>(key: Key, choices: Choice<TapPresets[Key]>[]) => ({
    choices,
    value: presets[key],
    onChange: (value: TapPresets[Key]) => choose({ [key]: value === presets[key] ? null : value }),
  });
  const outcomes = outcomeChoices().filter(({ value }) => value !== 'undecided');

  return (
    <BottomSheet
      title={t('logging.nextTaps')}
      onClose={close}
      action={
        <Button
          testID="tap-details-clear"
          variant="plain"
          label={t('logging.clear')}
          disabled={!Object.values(presets).some(Boolean)}
          onPress={() => choose(NO_PRESETS)}
        />
      }
      footer={
        <View style={styles.footer}>
          <Button
            testID="tap-details-done"
            variant={withoutCategory ? 'primary' : 'outline'}
            label={t('common.done')}
            onPress={close}
            style={styles.done}
          />
          {!withoutCategory && (
            <Button
              testID={logTestID}
              variant="accent"
              label={t('logging.logOne')}
              onPress={logAndClose}
              style={styles.button}
            />
          )}
        </View>
      }
    >
      {!withoutCategory && (
        <ChoiceField
          label={t('common.category')}
          {...field('categoryId', categories.map(choiceOf))}
        >
          <NewLabelChip kind="category" onSaved={(categoryId) => choose({ categoryId })} />
        </ChoiceField>
      )}
      <ChoiceField label={t('common.outcome')} {...field('outcome', outcomes)} />
      <SwitchRow
        testID="tap-waiting"
        label={t('common.waiting')}
        value={!!presets.waiting}
        onChange={(waiting) => choose({ waiting })}
      />
      <ChoiceField label={t('logging.tag')} {...field('tagId', tags.map(choiceOf))}>
        <NewLabelChip kind="tag" onSaved={(tagId) => choose({ tagId })} />
      </ChoiceField>
      <Typography kind="caption" tone="muted">
        {t('logging.nextTapsHint')}
      </Typography>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.md },
  done: { flexGrow: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
