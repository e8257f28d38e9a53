import { t } from 'i18next';
import { FlatList, StyleSheet } from 'react-native';
import { deleteKept } from '@/application/decide/commands';
import { readKept } from '@/application/decide/kept';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useRead } from '../shared/hooks/useRead';
import { useUndoable } from '../shared/hooks/useUndoable';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { KeptCard } from './components/KeptCard';

/** Open to everyone, so that decisions can be read and deleted after premium is lost. */
export function KeptScreen() {
  const navigation = useStackNavigation();
  const column = useColumn();
  const gate = usePremiumGate();
  const undoable = useUndoable();
  const remove = (id: string) => undoable((app) => deleteKept(app, id), t('decide.keptDeleted'));
  const { data, error, refetch } = useRead(['kept'], readKept);
  const start = {
    label: t('decide.start'),
    onPress: () => gate('decide', () => navigation.navigate('Decide')),
  };
  return (
    <Screen
      unscrolled
      title={t('decide.kept')}
      actions={!!data?.length && <IconButton icon="add" variant="primary" {...start} />}
    >
      <FlatList
        data={error ? [] : data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[column.style, styles.list]}
        renderItem={({ item }) => <KeptCard decision={item} onDelete={() => remove(item.id)} />}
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
