import { t } from 'i18next';
import { useEffect, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/LoadingView';
import { SearchField } from '@/components/common/SearchField';
import { useColumn } from '@/components/layout/useColumn';
import { searchTerms } from '@/domain/journal/search';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { EntryRow } from './components/EntryRow';
import { MoodCard } from './components/MoodCard';
import { ReadOnlyNote } from './components/ReadOnlyNote';
import { useEntries } from './hooks/useEntries';
import type { EntryListRow } from './logic/rows';

const renderRow = ({ item }: { item: EntryListRow }) => <EntryRow {...item} />;
const keyOf = ({ card }: EntryListRow) => card.id;

export function JournalScreen() {
  const navigation = useStackNavigation();
  const column = useColumn();
  const writable = useIsPremium();
  const gate = usePremiumGate();
  const [search, setSearch] = useState('');
  const [mood, setMood] = useState<number | null>(null);
  const filter = useMemo(() => ({ terms: searchTerms(search), mood }), [search, mood]);
  const { rows, moods, answered, error, retry, readMore } = useEntries(filter);

  const narrowed = !!answered && (answered.terms.length > 0 || answered.mood !== null);
  const hasEntries = rows.length > 0 || narrowed || search !== '' || mood !== null;
  const write = () => gate('journal', () => navigation.navigate('JournalEntry'));
  // A screen that opens under the search's keyboard would not be told to make room for it.
  useEffect(() => navigation.addListener('blur', Keyboard.dismiss), [navigation]);
  const showAll = () => {
    setSearch('');
    setMood(null);
  };

  const header = hasEntries ? (
    <View style={styles.header}>
      {!writable && <ReadOnlyNote />}
      <SearchField
        testID="journal-search"
        label={t('journal.search')}
        value={search}
        onChange={setSearch}
      />
      {(moods.length > 0 || mood !== null) && (
        <MoodCard moods={search ? [] : moods} filter={mood} onFilter={setMood} />
      )}
    </View>
  ) : null;

  const noRows = narrowed ? (
    <EmptyMessage
      icon="search-outline"
      title={t('journal.noMatchTitle')}
      body={t('journal.noMatchBody')}
    >
      <Button look="outline" label={t('journal.showAll')} onPress={showAll} />
    </EmptyMessage>
  ) : (
    <>
      <EmptyMessage
        icon="book-outline"
        title={t('journal.emptyTitle')}
        body={t('journal.emptyBody')}
      >
        {writable && <Button label={t('journal.writeFirst')} onPress={write} />}
      </EmptyMessage>
      {!writable && <PremiumOffer feature="journal" />}
    </>
  );

  return (
    <Screen
      unscrolled
      title={t('journal.title')}
      actions={
        <IconButton
          testID="journal-new"
          look="primary"
          icon="add"
          label={t('journal.newEntry')}
          onPress={write}
        />
      }
    >
      <FlatList
        testID="journal-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        initialNumToRender={6}
        windowSize={7}
        onEndReached={readMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={answered && !error ? <View>{noRows}</View> : null}
        ListFooterComponent={
          !answered || error ? <LoadingView error={error} onRetry={retry} /> : null
        }
        contentContainerStyle={[column.style, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
  header: { gap: space.sm },
});
