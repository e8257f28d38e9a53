import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import type { Item } from '@/domain/records';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useDeleteItems } from '../../shared/items/useDeleteItems';

export function DeleteItem({ item, onDeleted }: { item: Item; onDeleted(): void }) {
  const confirm = useConfirm();
  const remove = useDeleteItems();

  async function press() {
    const count = item.quantity;
    const confirmed = await confirm({
      title: t('items.edit.deleteTitle'),
      body: t('items.edit.deleteBody', { count }),
      confirm: t('common.delete'),
      danger: true,
    });
    if (confirmed) await remove({ ids: [item.id] }, onDeleted);
  }

  return (
    <IconButton
      testID="item-delete"
      icon="trash-outline"
      label={t('items.edit.delete')}
      onPress={press}
    />
  );
}
