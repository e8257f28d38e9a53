import { median, openProfile, sleep, timeInteractions } from '../bench/harness';
async function main() {
  for (const folder of process.argv.slice(2)) {
    const profile = await openProfile({ folder });
    const { page } = await profile.open('/');
    await sleep(3000);
    const box = await page.getByTestId('log-one').boundingBox();
    const tap = async () => {
      await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
      await sleep(120 + Math.random() * 200);
    };
    for (let i = 0; i < 11; i++) await tap();
    await sleep(3000);
    const cdp = await page.context().newCDPSession(page);
    const ev = [];
    cdp.on('Tracing.dataCollected', ({ value }) => ev.push(...value));
    await cdp.send('Tracing.start', {
      categories: 'devtools.timeline,disabled-by-default-devtools.timeline,blink.animations',
    });
    const N = 13;
    const times = await timeInteractions(page, N, tap);
    const done = new Promise((r) => cdp.once('Tracing.tracingComplete', r));
    await cdp.send('Tracing.end');
    await done;
    console.log(folder, times.join(' '));
    console.log([
      ...new Set(
        ev
          .filter((e) => e.name === 'Animation' && e.args?.data?.compositeFailed)
          .map((e) => JSON.stringify(e.args.data)),
      ),
    ]);
    const ends = ev.filter((e) => e.name === 'EventDispatch' && e.args.data.type === 'touchend');
    for (const t of [ends[4], ends[9]]) {
      console.log('--');
      console.log(
        ev
          .filter(
            (e) =>
              e.tid === t.tid &&
              e.pid === t.pid &&
              e.ph === 'X' &&
              e.dur > 700 &&
              e.name !== 'RunTask' &&
              e.ts > t.ts - 30000 &&
              e.ts < t.ts + 260000,
          )
          .sort((a, b) => a.ts - b.ts)
          .map(
            (e) =>
              `${((e.ts - t.ts) / 1000).toFixed(0)}:${e.name.replace('UpdateLayoutTree', 'Style').replace('FunctionCall', 'F').replace('EventDispatch', 'E')}${e.args?.data?.type ?? e.args?.data?.functionName ?? ''}=${(e.dur / 1000).toFixed(0)}`,
          )
          .join(' '),
      );
    }
    await profile.close();
  }
}
main();
