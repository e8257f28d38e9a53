import type { SetAside } from '@/services/types/queries/sync';
import { receive, sendAgain } from './entries';
import type { Session, SyncContext } from './session';

const ASIDE_PAGE = 200;

/** Each page commits together with its cursor, so a crash repeats a page and never skips one. */
export async function pullChanges({ app, request }: Session) {
  for (let more = true; more;) {
    const { cursor } = await app.store.read(({ sync }) => sync.link());
    const page = await request((store) => store.pull(cursor));
    await app.writeInBackground(async (tables) => {
      await tables.sync.saveLink({ cursor: page.cursor });
      await tables.sync.notePhotos(page.removedPhotos, false);
      await tables.sync.notePhotos(page.addedPhotos, true);
      await tables.sync.dropAside(page.lostKeys);
      await sendAgain(tables, page.lostKeys);
      return receive(tables, page.entries);
    });
    more = page.more;
  }
}

/** After an update, this release may be able to read what an earlier one kept aside. */
export async function rereadSetAside({ app }: SyncContext) {
  let kept: SetAside[] = [];
  do {
    const after = kept[ASIDE_PAGE - 1]?.key ?? '';
    kept = await app.store.read(({ sync }) => sync.setAside(after, ASIDE_PAGE));
    await app.writeInBackground((tables) => receive(tables, kept));
  } while (kept.length === ASIDE_PAGE);
}
