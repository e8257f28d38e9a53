import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { editItem } from '@/application/items/commands';
import { logItem } from '@/application/logging/commands';
import { Button } from '@/components/common/Button';
import { pick } from '@/domain/fieldStamps';
import { type ItemDetails, TEXT_FIELDS } from '@/domain/itemFields';
import { checkItem, draftOf } from '@/domain/itemForm';
import type { Item } from '@/domain/records';
import { useApp } from '../../shared/hooks/useApp';
import { useLeaveGuard } from '../../shared/hooks/useLeaveGuard';
import { useToday } from '../../shared/hooks/useLiveState';
import { useSave } from '../../shared/hooks/useSave';
import { Screen } from '../../shared/Screen';
import { useItemDraft } from '../hooks/useItemDraft';
import { useShownFields } from '../hooks/useShownFields';
import { PhotoSlots } from '../photos/PhotoSlots';
import { DeleteItem } from './DeleteItem';
import { ItemFields } from '../../shared/items/ItemFields';
import { ItemLinks } from './ItemLinks';

interface Props {
  /** What the fields hold until they are edited. */
  base: ItemDetails;
  /** The stored item. Without it, Save logs a new one. */
  item?: Item;
}

export function ItemForm({ base, item }: Props) {
  const app = useApp();
  const today = useToday();
  const { draft, edits, change, resumed } = useItemDraft(draftOf(base));
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  const leave = useLeaveGuard(preparingPhoto || Object.keys(edits).length > 0);
  const { shown, showAll } = useShownFields(draft, resumed);
  const [refused, setRefused] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const saved = useRef(false);

  const toWrite = item ? edits : draft;
  const checked = checkItem(toWrite, today, draft.outcome);
  const problems = checked.ok ? {} : checked.problems;

  async function write() {
    if (saved.current) return;
    if (!checked.ok) {
      setRefused(true);
      if (problems.name ?? problems.quantity ?? problems.day) scroll.current?.scrollTo({ y: 0 });
      else scroll.current?.scrollToEnd();
      return;
    }
    await (item ? editItem(app, item.id, checked.value) : logItem(app, checked.value));
    saved.current = true;
    leave();
  }
  const save = useSave(write);

  return (
    <Screen
      title={t(item ? 'items.edit.title' : 'items.edit.newTitle')}
      scrollRef={scroll}
      actions={item && <DeleteItem item={item} onDeleted={leave} />}
      footer={
        <Button
          testID="item-save"
          label={t('common.save')}
          disabled={preparingPhoto}
          onPress={save}
        />
      }
    >
      <ItemFields
        form="item"
        shown={shown}
        draft={draft}
        lastDay={item && item.day > today ? item.day : today}
        // A half-typed number or date is not a mistake until Save is pressed.
        problems={refused ? problems : pick(problems, TEXT_FIELDS)}
        onChange={change}
        photos={
          <PhotoSlots
            value={draft}
            form={{ itemId: item?.id, edits: toWrite }}
            onChange={change}
            onPreparing={setPreparingPhoto}
          />
        }
      />
      {showAll && (
        <Button
          variant="outline"
          icon="chevron-down"
          testID="item-more-fields"
          label={t('items.edit.moreFields')}
          onPress={showAll}
        />
      )}
      <ItemLinks
        about={{
          name: draft.name.trim() || undefined,
          itemId: item?.id,
          edits:
            checked.ok && !item
              ? { ok: true, value: pick(checked.value, Object.keys(edits)) }
              : checked,
        }}
      />
    </Screen>
  );
}
