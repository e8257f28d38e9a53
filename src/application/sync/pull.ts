import type { SetAside } from '@/services/types/queries/sync';
import { receive, sendAgain } from './entries';
import type { Session, SyncContext } from './session';

const ASIDE_PAGE = 200;

/** Each page commits together with its cursor, so a crash repeats a page and never skips one. */
export async function pullChanges({ app, request, notifyScreens }: Session) {
  for (let more = true; more;) {
    const { cursor } = await app.store.read(({ sync }) => sync.link());
    const page = await request((store) => store.pull(cursor));
    const { changed } = await app.store.write(async (tables) => {
      await tables.sync.saveLink({ cursor: page.cursor });
      await tables.sync.notePhotos(page.removedPhotos, false);
      await tables.sync.notePhotos(page.addedPhotos, true);
      await tables.sync.dropAside(page.lostKeys);
      await sendAgain(tables, page.lostKeys);
      return receive(tables, page.entries);
    });
    if (changed > 0) await notifyScreens();
    more = page.more;
  }
}

/** After an update, this release may be able to read what an earlier one kept aside. */
export async function rereadSetAside({ app, notifyScreens }: SyncContext) {
  let kept: SetAside[] = [];
  do {
    const after = kept[ASIDE_PAGE - 1]?.key ?? '';
    kept = await app.store.read(({ sync }) => sync.setAside(after, ASIDE_PAGE));
    const { changed } = await app.store.write((tables) => receive(tables, kept));
    if (changed > 0) await notifyScreens();
  } while (kept.length === ASIDE_PAGE);
}
