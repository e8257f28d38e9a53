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
      categories: 'devtools.timeline,disabled-by-default-devtools.timeline,cc,viz',
    });
    const N = 13;
    const times = await timeInteractions(page, N, tap);
    const done = new Promise((r) => cdp.once('Tracing.tracingComplete', r));
    await cdp.send('Tracing.end');
    await done;
    const sum = {};
    for (const e of ev)
      if (e.ph === 'X' && e.dur) {
        const k =
          e.name +
          (e.name === 'EventDispatch'
            ? ':' + e.args.data.type
            : e.name === 'FunctionCall'
              ? ':' + e.args.data.functionName
              : '');
        sum[k] ??= [0, 0];
        sum[k][0] += e.dur / 1000 / N;
        sum[k][1] += 1 / N;
      }
    console.log(
      folder,
      median(times),
      times.join(' '),
      'nodes',
      await page.evaluate(() => document.querySelectorAll('*').length),
    );
    console.log(
      Object.entries(sum)
        .sort((a, b) => b[1][0] - a[1][0])
        .slice(0, 32)
        .map(([k, [d, n]]) => `  ${k.slice(0, 50)} ${d.toFixed(1)} x${n.toFixed(1)}`)
        .join('\n'),
    );
    await profile.close();
  }
}
main();
