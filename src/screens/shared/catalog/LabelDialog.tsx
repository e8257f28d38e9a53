import { t } from 'i18next';
import { useRef, useState } from 'react';
import { createLabel, editLabel } from '@/application/catalog/commands';
import { ModalDialog } from '@/components/common/ModalDialog';
import { TextField } from '@/components/common/TextField';
import type { Label } from '@/domain/catalog';
import { freshColor, type LabelKind, labelsOf } from '@/domain/labelForm';
import { causeText, problemText } from '@/i18n/phrases';
import { useApp } from '../hooks/useApp';
import { useCatalog } from '../hooks/useLiveState';
import { usePremiumGate } from '../premium/usePremiumGate';
import { ColorField } from './ColorField';

interface Props {
  kind: LabelKind;
  /** The one to edit. Without it, the dialog makes a new one. */
  label?: Label;
  onSaved?(id: string): void;
  onClose(): void;
}

/** Names and colours a category or tag. A failed save is shown here: a toast would lie behind. */
export function LabelDialog({ kind, label, onSaved, onClose }: Props) {
  const app = useApp();
  const gate = usePremiumGate();
  const labels = labelsOf(useCatalog(), kind);
  const [name, setName] = useState(label?.name ?? '');
  const [color, setColor] = useState(() => label?.color ?? freshColor(labels));
  const [error, setError] = useState<string>();
  const saving = useRef(false);

  async function write() {
    const result = await (label
      ? editLabel(app, kind, label, { name, color })
      : createLabel(app, kind, { name, color }));
    if (result.status === 'refused') return setError(problemText(result.problem));
    onClose();
    if (result.status === 'saved') onSaved?.(result.id);
    else gate('tags');
  }

  async function save() {
    if (saving.current) return;
    if (name === label?.name && color === label.color) return onClose();
    saving.current = true;
    await write().catch((failure) =>
      setError(t('notices.notSaved', { cause: causeText(failure) })),
    );
    saving.current = false;
  }

  return (
    <ModalDialog
      title={t(`catalog.${kind}.${label ? 'edit' : 'new'}`)}
      onClose={onClose}
      confirm={{ label: t(label ? 'common.save' : 'catalog.create'), onPress: save }}
    >
      <TextField
        testID="label-name"
        label={t('catalog.name')}
        placeholder={t(`catalog.${kind}.example`)}
        autoFocus={!label}
        enterKeyHint="done"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <ColorField value={color} onChange={setColor} />
    </ModalDialog>
  );
}
