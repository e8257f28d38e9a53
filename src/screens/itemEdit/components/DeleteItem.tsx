import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import type { Item } from '@/domain/records';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useDelete } from '../../shared/hooks/useDelete';

export function DeleteItem({ item, onDeleted }: { item: Item; onDeleted(): void }) {
  const confirm = useConfirm();
  const remove = useDelete('item');

  async function press() {
    const count = item.quantity;
    const confirmed = await confirm({
      title: t('items.edit.deleteTitle'),
      body: t('items.edit.deleteBody', { count }),
      confirm: t('common.delete'),
      danger: true,
    });
    if (confirmed) await remove([item.id], t('notices.deleted', { count }), onDeleted);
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
