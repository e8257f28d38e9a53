import { expect, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { saveSettings } from '@/application/app';
import { saveKept } from '@/application/decide/commands';
import { readKept } from '@/application/decide/kept';
import { AppContext } from '@/screens/shared/hooks/useApp';
import { repeatReads, usePages, useRead } from '@/screens/shared/hooks/useRead';
import { settle } from '../support/fakeDevice';
import { addEntries } from '../support/journalEntries';
import { addItems, openTestApp } from '../support/testApp';

function renderReads(app, useReads) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  app.onChange((changed) => repeatReads(client, changed));
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </AppContext>
  );
  return renderHook(useReads, { wrapper });
}

test('a list can always report its end, and after its last page that reads nothing', async () => {
  const pagesRead = [];
  const readPage = async (_tables, after) => ({ next: pagesRead.push(after) < 2 ? 1 : undefined });
  const useList = () => usePages(['list'], 5, readPage);
  const { result } = renderReads(await openTestApp(), useList);
  await act(() => result.current.onEndReached());
  await waitFor(() => expect(result.current.readMore).toBeDefined());
  expect(pagesRead).toEqual([null]);
  await act(() => result.current.onEndReached());
  await waitFor(() => expect(result.current.readMore).toBeUndefined());
  await act(() => result.current.onEndReached());
  expect(pagesRead).toEqual([null, 1]);
});

test('a write repeats only the reads of what it changed', async () => {
  const app = await openTestApp();
  const reads = [];
  const noted = (name, job) => (tables) => reads.push(name) && job(tables);
  function useReads() {
    useRead(['kept'], noted('kept', readKept));
    useRead(
      ['settings'],
      noted('settings', ({ settings }) => settings.read()),
    );
    usePages(
      ['items'],
      5,
      noted('items', ({ items }) => items.page({}, null, 5)),
    );
  }
  renderReads(app, useReads);
  async function readsAfter(write) {
    await act(() => write().then(settle));
    return reads.splice(0).sort();
  }

  expect(await readsAfter(settle)).toEqual(['items', 'kept', 'settings']);
  expect(await readsAfter(() => addItems(app, [{}]))).toEqual(['items']);
  const statements = [];
  app.sql.before = (statement) => void statements.push(statement);
  expect(await readsAfter(() => saveKept(app, 'Tent', [true, true, true, true]))).toEqual(['kept']);
  expect(await readsAfter(() => saveSettings(app, { weekStart: 0 }))).toEqual(['settings']);
  expect(await readsAfter(() => addEntries(app, [{ text: 'A note' }]))).toEqual([]);
  expect(statements.join()).not.toContain('day_totals');
});
