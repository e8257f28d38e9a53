import { readFileSync } from 'node:fs';
import { openProfile, sleep } from '../bench/harness';
async function main() {
  for (const folder of process.argv.slice(2)) {
    const profile = await openProfile({ folder });
    const { page } = await profile.open('/');
    await sleep(1000);
    const box = await page.getByTestId('log-one').boundingBox();
    const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
    for (let i = 0; i < 26; i++) await tap();
    await sleep(3000);
    const cdp = await page.context().newCDPSession(page);
    await cdp.send('Profiler.enable');
    await cdp.send('Profiler.setSamplingInterval', { interval: 200 });
    await cdp.send('Profiler.start');
    const N = 23;
    for (let i = 0; i < N; i++) {
      await tap();
      await sleep(220);
    }
    const { profile: p } = await cdp.send('Profiler.stop');
    const by = new Map(p.nodes.map((n) => [n.id, Object.assign(n, { self: 0 })]));
    p.samples.forEach((id, i) => (by.get(id).self += p.timeDeltas[i] / 1000 / N));
    const tot = (n) =>
      (n.tot ??= n.self + (n.children ?? []).reduce((s, c) => s + tot(by.get(c)), 0));
    const F = {};
    const src = ({ url, lineNumber, columnNumber, functionName }) => {
      if (!url.includes('_expo')) return functionName;
      F[url] ??= readFileSync(folder + new URL(url).pathname, 'utf8').split('\n');
      return functionName + F[url][lineNumber].slice(columnNumber, columnNumber + 75);
    };
    const show = (n, d) => {
      const kids = (n.children ?? [])
        .map((c) => by.get(c))
        .filter((k) => tot(k) > 0.3)
        .sort((a, b) => tot(b) - tot(a));
      const pass = kids.length === 1 && tot(kids[0]) > tot(n) * 0.85;
      if (!pass) console.log(' '.repeat(d) + tot(n).toFixed(1), src(n.callFrame));
      kids.forEach((k) => show(k, pass ? d : d + 1));
    };
    show(p.nodes[0], 0);
    await profile.close();
  }
}
main();
