import { openProfile, sleep } from '../bench/harness';
async function main() {
  for (const folder of process.argv.slice(2)) {
    const profile = await openProfile({ folder });
    const { page } = await profile.open('/');
    await sleep(1000);
    const box = await page.getByTestId('log-one').boundingBox();
    const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
    for (let i = 0; i < 11; i++) await tap();
    await sleep(2500);
    await page.evaluate(`{window.L=[];let t0=0;addEventListener('touchend',e=>{t0=e.timeStamp;L.push('\\nTAP')},true);const p=Worker.prototype.postMessage;Worker.prototype.postMessage=function(m,...r){L.push((performance.now()-t0|0)+':'+(m.data?.source??m.type).replace(/\\s+/g,' ').slice(0,28));return p.call(this,m,...r)};
  new MutationObserver(c=>L.push((performance.now()-t0|0)+':DOM['+c.map(m=>(m.target.nodeType==1?m.target:m.target.parentElement).closest('[data-testid]')?.dataset.testid+'.'+(m.attributeName??m.type)).join(',')+']')).observe(document.body,{subtree:true,childList:true,attributes:true,characterData:true})}`);
    for (const p of [200, 300, 200, 1200]) {
      await tap();
      await sleep(p);
    }
    console.log(folder, (await page.evaluate('L')).join(' | '));
    await profile.close();
  }
}
main();
