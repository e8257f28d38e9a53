import { median, openProfile, sleep, timeInteractions } from '../bench/harness';
async function main() {
  const S = [];
  for (const folder of process.argv.slice(2))
    S.push({ folder, profile: await openProfile({ folder }), b: [], s: [] });
  for (let r = 0; r < 2; r++)
    for (const x of S) {
      const { page } = await x.profile.open('/');
      await sleep(2000);
      const box = await page.getByTestId('log-one').boundingBox();
      const tap = (p) => async (i) => {
        await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
        await sleep(p + ((i * 77) % 200));
      };
      x.s.push(...(await timeInteractions(page, 10, tap(500))));
      x.b.push(...(await timeInteractions(page, 14, tap(120))));
      await page.close();
    }
  const mean = (a) => (a.reduce((p, q) => p + q) / a.length).toFixed(1);
  for (const x of S) {
    console.log(
      x.folder,
      'steady',
      median(x.s),
      mean(x.s),
      'burst',
      median(x.b),
      mean(x.b),
      '\n',
      x.s.join(' '),
      '\n',
      x.b.join(' '),
    );
    await x.profile.close();
  }
}
main();
