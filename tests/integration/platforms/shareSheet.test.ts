import { unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { handOver } from '@/application/transfer/handOver';
import { createTransfer } from '@/application/transfer/transfer';
import { createFileExchange } from '@/services/device/fileExchange.web';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { addItems, openTestApp } from '../../support/testApp';

vi.mock('expo-document-picker', () => ({}));
afterEach(() => void vi.unstubAllGlobals());

/** A browser with the Web Share API, whose first calls fail with the errors named in `refusals`. */
async function openBrowser({ standalone = true, shares = true, refusals = [], taps = true } = {}) {
  const shared = [];
  const download = vi.fn();
  vi.stubGlobal('document', { createElement: () => ({ click: download }) });
  vi.stubGlobal('navigator', {
    standalone,
    canShare: () => shares,
    async share({ files }) {
      if (refusals.length) throw new DOMException('Refused', refusals.shift());
      shared.push(...files);
    },
  });
  const app = await openTestApp();
  await addItems(app, [{}]);
  const askForTap = vi.fn(async () => taps);
  const files = createFileExchange(askForTap);
  const transfer = createTransfer(app, createMemoryPhotoFiles(), files);
  const outcome = () => ({
    phase: transfer.backup.status.getState().phase,
    counted: app.liveState.getState().settings.lastBackup !== null,
    downloads: download.mock.calls.length,
  });
  return { transfer, files, shared, askForTap, outcome };
}

test('installed on an iPhone, a backup goes to the share sheet and counts once it is kept', async () => {
  const { transfer, shared, askForTap, outcome } = await openBrowser();
  await transfer.saveBackup();
  expect(unzipSync(new Uint8Array(await shared[0].arrayBuffer()))).toHaveProperty(['backup.json']);
  expect(askForTap).not.toHaveBeenCalled();
  expect(outcome()).toEqual({ phase: 'shared', counted: false, downloads: 0 });
  await transfer.confirmSaved();
  expect(outcome()).toEqual({ phase: 'saved', counted: true, downloads: 0 });
});

test.each([
  ['the sheet is closed', { refusals: ['AbortError'] }, 'stopped', 0],
  ['the fresh tap is declined', { refusals: ['NotAllowedError'], taps: false }, 'stopped', 0],
  ['the sheet never opens', { refusals: ['NotAllowedError', 'NotAllowedError'] }, 'failed', 0],
  ['it could only be downloaded', { shares: false }, 'shared', 1],
])('a backup does not count when %s', async (_, browser, phase, downloads) => {
  const { transfer, outcome } = await openBrowser(browser);
  await transfer.saveBackup();
  expect(outcome()).toEqual({ phase, counted: false, downloads });
});

test('in a tab, a backup is downloaded and the picture is shared', async () => {
  const { transfer, files, shared, outcome } = await openBrowser({ standalone: false });
  await transfer.saveBackup();
  await handOver(files, 'wall.png', 'png', (append) => append(Uint8Array.of(1)));
  expect(outcome()).toEqual({ phase: 'saved', counted: true, downloads: 1 });
  expect(shared.map(({ name, type }) => [name, type])).toEqual([['wall.png', 'image/png']]);
});
