import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/LoadingView';
import { SearchField } from '@/components/common/SearchField';
import { useColumn } from '@/components/layout/useColumn';
import type { Day } from '@/domain/days';
import { searchTerms } from '@/domain/journal/search';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useIsPremium, useToday } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { DeletedChip } from './components/DeletedChip';
import { EntryRow } from './components/EntryRow';
import { JournalCalendar } from './components/JournalCalendar';
import { LaterDay } from './components/LaterDay';
import { ListChips } from './components/ListChips';
import { ReadOnlyNote } from './components/ReadOnlyNote';
import { useEntries } from './hooks/useEntries';
import { type EntryListRow, isNarrowed } from './logic/rows';

const renderRow = ({ item }: { item: EntryListRow }) => <EntryRow {...item} />;
const keyOf = ({ id }: EntryListRow) => id;

export function JournalScreen() {
  const navigation = useStackNavigation();
  const column = useColumn();
  const writable = useIsPremium();
  const today = useToday();
  const gate = usePremiumGate();
  const [search, setSearch] = useState('');
  const [mood, setMood] = useState<number | null>(null);
  const [upTo, setUpTo] = useState<Day>();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const list = useRef<FlatList>(null);
  const filter = { terms: searchTerms(search), mood, upTo };
  const { rows, answered, error, refetch, readMore } = useEntries(filter);

  const narrowed = !!answered && isNarrowed(answered);
  const hasEntries = rows.length > 0 || narrowed || search !== '' || isNarrowed(filter);
  // A screen that opens under the search's keyboard would not be told to make room for it.
  useEffect(() => navigation.addListener('blur', Keyboard.dismiss), [navigation]);
  const showAll = () => {
    setSearch('');
    setMood(null);
    setUpTo(undefined);
  };

  function showCalendar(shown: boolean) {
    setShowsCalendar(shown);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** With no day, this is the top of the whole list. */
  function jumpTo(day?: Day) {
    showAll();
    setUpTo(day);
    showCalendar(false);
  }

  const write = (day?: Day) =>
    gate('journal', () => {
      // So that the new entry is in view on the way back.
      jumpTo(day === today ? undefined : day);
      navigation.navigate('JournalEntry', day ? { day } : undefined);
    });

  const header = (
    <View style={styles.header}>
      {showsCalendar && (
        <JournalCalendar start={upTo} hasEntries={hasEntries} onRead={jumpTo} onWrite={write} />
      )}
      {hasEntries && (
        <>
          {!writable && <ReadOnlyNote />}
          <SearchField
            testID="journal-search"
            label={t('journal.search')}
            value={search}
            onChange={setSearch}
          />
          <ListChips
            mood={mood}
            upTo={upTo}
            onMood={setMood}
            onNewest={() => setUpTo(undefined)}
            onWrite={write}
          />
          {upTo && <LaterDay after={upTo} onPress={setUpTo} />}
        </>
      )}
    </View>
  );

  const noRows = narrowed ? (
    <EmptyMessage
      icon="search-outline"
      title={t('journal.noMatchTitle')}
      body={t('journal.noMatchBody')}
    >
      <Button variant="outline" label={t('journal.showAll')} onPress={showAll} />
    </EmptyMessage>
  ) : (
    <>
      <EmptyMessage
        icon="book-outline"
        title={t('journal.emptyTitle')}
        body={t('journal.emptyBody')}
      >
        {writable && <Button label={t('journal.writeFirst')} onPress={() => write()} />}
        <DeletedChip />
      </EmptyMessage>
      {!writable && <PremiumOffer feature="journal" />}
    </>
  );

  return (
    <Screen
      unscrolled
      title={t('journal.title')}
      actions={
        <>
          <IconButton
            testID="journal-open-calendar"
            icon={showsCalendar ? 'calendar' : 'calendar-outline'}
            label={t('journal.calendar.title')}
            aria-expanded={showsCalendar}
            onPress={() => showCalendar(!showsCalendar)}
          />
          <IconButton
            testID="journal-new"
            variant="primary"
            icon="add"
            label={t('journal.newEntry')}
            onPress={() => write()}
          />
        </>
      }
    >
      <FlatList
        ref={list}
        testID="journal-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        onEndReached={readMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={answered && !error ? <View>{noRows}</View> : null}
        ListFooterComponent={
          !answered || error ? <LoadingView error={error} onRetry={refetch} /> : null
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
