import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { readKept } from '@/application/decide/kept';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import { RoundAction } from '@/components/common/RoundAction';
import { Waiting } from '@/components/common/Waiting';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import type { ScreenProps } from '../routes';
import { useDelete } from '../shared/hooks/useDelete';
import { useRead } from '../shared/hooks/useRead';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { KeptCard } from './components/KeptCard';

/** Open to everyone, so that decisions can be read and deleted after premium is lost. */
export function KeptScreen({ navigation }: ScreenProps<'Kept'>) {
  const { t } = useTranslation();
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
      actions={!!data?.length && <RoundAction icon="add" look="primary" {...start} />}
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
            <Waiting error={error} onRetry={refetch} />
          ) : (
            <Blank icon="heart-outline" title={t('decide.emptyTitle')} body={t('decide.emptyBody')}>
              <Action {...start} />
            </Blank>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
