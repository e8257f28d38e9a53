import { saveSettings } from '@/application/app';
import {
  closeRun,
  joinEvent,
  startAttack,
  startGame,
  startSprint,
} from '@/application/challenges/commands';
import { logItem } from '@/application/logging/commands';
import { saveGoal } from '@/application/progress/commands';
import { addDays } from '@/domain/days';
import { madeUpItems } from '../../scripts/lib/madeUpHistory';
import { setPremium } from './testApp';

export const LIVED_IN_NOW = '2027-01-12T10:00';

const ENTRIES = [
  [4, 'Paperwork. Slow going, but the drawer shuts.'],
  [3, 'Baby clothes were harder than I expected. Took a photo and kept the yellow cardigan.'],
  [5, 'The top cupboard finally closes. Kept one teapot, the one we use.'],
];
const CATEGORIES = ['category-clothes', 'category-books', 'category-kitchen'];

/**
 * Fills an app as a premium user's would be at `LIVED_IN_NOW`, with a record of every kind.
 * Returns the ids that screens need.
 */
export async function livedIn(app, { earlierItems = 12_245, sprinting = true } = {}) {
  app.clock.set('2027-01-01T09:00');
  const stamp = { updatedAt: app.clock.now(), deleted: false };
  await setPremium(app);
  await saveSettings(app, { detailLevel: 'full' });
  await app.write(async ({ records }) => {
    await records.put('item', [...madeUpItems(earlierItems, 1, app.clock.now())]);
    await records.put('tag', [{ id: 'tag-gift', name: 'Gift', color: '#8369C4', ...stamp }]);
    const answers = [true, true, false, true];
    await records.put('keep', [
      { id: 'keep-1', label: 'Teapot', answers, decidedAt: stamp.updatedAt, ...stamp },
    ]);
    await records.put(
      'journal',
      ENTRIES.map(([mood, text], index) => ({
        id: `entry-${index}`,
        day: addDays('2027-01-07', index * 2),
        mood,
        text,
        createdAt: stamp.updatedAt,
        textSeen: {},
        otherVersionOf: null,
        ...stamp,
      })),
    );
  });
  await saveGoal(app, { target: 5, startDay: '2027-01-01', endDay: '2027-01-31' });
  await saveGoal(app, { target: 2027, startDay: '2027-01-01', endDay: '2027-12-31' });
  await startGame(app);
  await joinEvent(app);
  await startAttack(app, { categoryId: 'category-kitchen', target: 60, deadline: '2027-01-20' });
  const { id: sprintId } = await startSprint(app);
  await logItem(app, {
    quantity: 23,
    name: 'Odd socks',
    categoryId: 'category-clothes',
    outcome: 'recycled',
  });

  let item;
  for (let day = 2; day <= 12; day++) {
    await app.wakeAt(`2027-01-${String(day).padStart(2, '0')}T09:30`);
    item = await logItem(app, {
      quantity: day === 12 ? 9 : day,
      name: day === 12 ? 'Mugs without handles' : null,
      categoryId: CATEGORIES[(day + 2) % CATEGORIES.length],
      outcome: 'donated',
      tagIds: day % 4 ? [] : ['tag-gift'],
    });
  }
  await closeRun(app, sprintId);
  await app.wakeAt(LIVED_IN_NOW);
  if (sprinting) await startSprint(app);
  return { sprintId, itemId: item.id, entryId: 'entry-1' };
}

/** A link to every screen. */
export const everyPath = ({ sprintId, itemId, entryId }) => [
  '/',
  '/progress',
  '/progress/goal',
  '/progress/ending?id=goal-5-2027-01-01-2027-01-31',
  '/progress/start',
  '/progress/picture',
  '/progress/sheet?number=1',
  '/progress/category?period=year&categoryId=category-kitchen',
  '/pile',
  '/items',
  `/items/edit?id=${itemId}`,
  '/items/group?day=2027-01-12',
  '/challenges',
  '/challenges/past',
  '/challenges/sprint',
  '/challenges/game',
  '/challenges/attack',
  '/challenges/season',
  `/challenges/summary?id=${sprintId}`,
  '/journal',
  `/journal/entry?id=${entryId}`,
  '/journal/export',
  '/insights',
  '/settings',
  '/settings/categories',
  '/settings/deleted',
  '/settings/import',
  '/settings/about',
  '/decide',
  '/decide/kept',
  '/upgrade',
];
