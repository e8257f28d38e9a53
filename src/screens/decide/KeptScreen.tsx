import { t } from 'i18next';
import { FlatList, StyleSheet } from 'react-native';
import { readKept } from '@/application/decide/kept';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useDelete } from '../shared/hooks/useDelete';
import { useRead } from '../shared/hooks/useRead';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { KeptCard } from './components/KeptCard';

/** Open to everyone, so that decisions can be read and deleted after premium is lost. */
export function KeptScreen() {
  const navigation = useStackNavigation();
  const column = useColumn();
  const gate = usePremiumGate();
  const remove = useDelete('keep');
  const { data, error, refetch } = useRead(['kept'], readKept);
  const start = {
    label: t('decide.start'),
    onPress: () => gate('decide', () => navigation.navigate('Decide')),
  };
  return (
    <Screen
      unscrolled
      title={t('decide.kept')}
      actions={!!data?.length && <IconButton icon="add" look="primary" {...start} />}
    >
      <FlatList
        data={error ? [] : data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[column.style, styles.list]}
        renderItem={({ item }) => (
          <KeptCard decision={item} onDelete={() => remove([item.id], t('decide.keptDeleted'))} />
        )}
        ListEmptyComponent={
          !data || error ? (
            <LoadingView error={error} onRetry={refetch} />
          ) : (
            <EmptyMessage
              icon="heart-outline"
              title={t('decide.emptyTitle')}
              body={t('decide.emptyBody')}
            >
              <Button {...start} />
            </EmptyMessage>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
