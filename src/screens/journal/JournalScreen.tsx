import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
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
import { useApp } from '../shared/hooks/useApp';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { usePremiumGate } from '../shared/premium/usePremiumGate';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { DeletedChip } from './components/DeletedChip';
import { EntryRow } from './components/EntryRow';
import { JournalCalendar } from './components/JournalCalendar';
import { LaterDay } from './components/LaterDay';
import { ListChips } from './components/ListChips';
import { OpenEntry } from './components/OpenEntry';
import { ReadOnlyNote } from './components/ReadOnlyNote';
import { useEntries } from './hooks/useEntries';
import type { EntryParams } from './hooks/useEntryEditor';
import { useListView, WHOLE_LIST } from './hooks/useListView';
import { LIST_WIDTH, useTwoPanes } from './hooks/useTwoPanes';
import { type EntryListRow, isNarrowed } from './logic/rows';

const keyOf = ({ id }: EntryListRow) => id;

/** The params say which page stands beside the list, where there is room for one. */
interface Props extends StaticScreenProps<EntryParams | undefined> {
  /** Params with no id mean a new entry, where the default is the first in the list. */
  startsNew?: boolean;
}

export function JournalScreen({ route: { params }, startsNew }: Props) {
  const app = useApp();
  const navigation = useStackNavigation();
  const column = useColumn();
  const twoPanes = useTwoPanes();
  const writable = useIsPremium();
  const gate = usePremiumGate();
  const { view, writtenId, change, awaitEntry } = useListView();
  const { search, mood, upTo, showsCalendar } = view;
  const list = useRef<FlatList>(null);
  const filter = { terms: searchTerms(search), mood, upTo };
  const { rows, answered, error, refetch, onEndReached } = useEntries(filter);

  const narrowed = !!answered && isNarrowed(answered);
  const hasEntries = rows.length > 0 || narrowed || search !== '' || isNarrowed(filter);
  // A screen that opens under the search's keyboard would not be told to make room for it.
  useEffect(() => navigation.addListener('blur', Keyboard.dismiss), [navigation]);
  useEffect(() => {
    if (writtenId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [writtenId]);

  function showFromTop(changes: Partial<typeof view>) {
    change(changes);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const page = params?.id || startsNew ? { ...params } : rows[0] && { id: rows[0].card.id };
  const openId = twoPanes ? page?.id : undefined;
  const open = (entry: EntryParams) =>
    twoPanes ? navigation.replaceParams(entry) : navigation.navigate('JournalEntry', entry);

  const write = (day?: Day) =>
    gate('journal', () => {
      const id = app.newId();
      awaitEntry(id);
      open({ id, day: day ?? app.today() });
    });

  const header = (
    <View style={styles.header}>
      {showsCalendar && (
        <JournalCalendar
          start={upTo}
          onRead={(day) => showFromTop({ ...WHOLE_LIST, upTo: day })}
          onWrite={write}
        />
      )}
      {hasEntries && (
        <>
          {!writable && <ReadOnlyNote />}
          <SearchField
            testID="journal-search"
            label={t('journal.search')}
            value={search}
            onChange={(typed) => change({ search: typed })}
          />
          <ListChips
            mood={mood}
            upTo={upTo}
            onMood={(chosen) => change({ mood: chosen })}
            onNewest={() => change({ upTo: undefined })}
            onWrite={write}
          />
          {upTo && <LaterDay after={upTo} onPress={(day) => change({ upTo: day })} />}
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
      <Button variant="outline" label={t('journal.showAll')} onPress={() => change(WHOLE_LIST)} />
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

  const listScreen = (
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
            onPress={() => showFromTop({ showsCalendar: !showsCalendar })}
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
        renderItem={({ item }: { item: EntryListRow }) => (
          <EntryRow {...item} isOpen={item.card.id === openId} onOpen={open} />
        )}
        keyExtractor={keyOf}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        onEndReached={onEndReached}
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

  return (
    <View style={styles.panes}>
      <View style={twoPanes && page ? styles.side : styles.fill}>{listScreen}</View>
      {twoPanes && page && <OpenEntry params={page} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: LIST_WIDTH },
  fill: { flex: 1 },
  list: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
  header: { gap: space.sm },
});
