import { useTranslation } from 'react-i18next';
import { RoundAction } from '@/components/common/RoundAction';
import type { Item } from '@/domain/records';
import { useAsk } from '../../shared/Ask';
import { useDelete } from '../../shared/hooks/useDelete';

export function DeleteItem({ item, onDeleted }: { item: Item; onDeleted(): void }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const remove = useDelete('item');

  async function press() {
    const count = item.quantity;
    const confirmed = await ask({
      title: t('items.edit.deleteTitle'),
      body: t('items.edit.deleteBody', { count }),
      confirm: t('common.delete'),
      danger: true,
    });
    if (confirmed) await remove([item.id], t('notices.deleted', { count }), onDeleted);
  }

  return (
    <RoundAction
      testID="item-delete"
      icon="trash-outline"
      label={t('items.edit.delete')}
      onPress={press}
    />
  );
}
