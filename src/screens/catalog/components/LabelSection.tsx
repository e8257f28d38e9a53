import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/common/Action';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import type { Label } from '@/domain/catalog';
import type { LabelKind } from '@/domain/labelForm';
import { space } from '@/theme';
import { LabelSheet } from '../../shared/catalog/LabelSheet';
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
  const { t } = useTranslation();
  const { locked, start, sheet } = useNewLabel(kind);
  const remove = useDeleteLabel(kind);
  const [editing, setEditing] = useState<Label>();
  return (
    <View style={styles.section}>
      <Heading title={t(`catalog.${kind}.heading`)} aside={aside} />
      {labels.length === 0 && <Copy tone="muted">{t(`catalog.${kind}.none`)}</Copy>}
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
      <Action
        look="outline"
        testID={`new-${kind}`}
        icon={locked ? 'lock-closed-outline' : 'add'}
        label={t(`catalog.${kind}.new`)}
        onPress={start}
      />
      {sheet}
      {editing && <LabelSheet kind={kind} label={editing} onClose={() => setEditing(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
