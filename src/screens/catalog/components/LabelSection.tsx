import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import type { Label } from '@/domain/catalog';
import type { LabelKind } from '@/domain/labelForm';
import { space } from '@/theme';
import { LabelDialog } from '../../shared/catalog/LabelDialog';
import { useNewLabel } from '../../shared/catalog/useNewLabel';
import { useDeleteLabel } from '../hooks/useDeleteLabel';
import { LabelRow } from './LabelRow';

interface Props {
  kind: LabelKind;
  labels: readonly Label[];
  aside?: string;
  detailOf?(label: Label): string | undefined;
}

export function LabelSection({ kind, labels, aside, detailOf }: Props) {
  const { locked, start, dialog } = useNewLabel(kind);
  const remove = useDeleteLabel(kind);
  const [editing, setEditing] = useState<Label>();
  return (
    <View style={styles.section}>
      <Heading title={t(`catalog.${kind}.heading`)} aside={aside} />
      {labels.length === 0 && <Typography tone="muted">{t(`catalog.${kind}.none`)}</Typography>}
      {labels.map((label) => (
        <LabelRow
          key={label.id}
          testID={`${kind}-row`}
          label={label}
          detail={detailOf?.(label)}
          onEdit={() => setEditing(label)}
          onDelete={() => remove(label)}
        />
      ))}
      <Button
        variant="outline"
        testID={`new-${kind}`}
        icon={locked ? 'lock-closed-outline' : 'add'}
        label={t(`catalog.${kind}.new`)}
        onPress={start}
      />
      {dialog}
      {editing && <LabelDialog kind={kind} label={editing} onClose={() => setEditing(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
