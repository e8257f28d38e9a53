import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/**
 * A plain static host. `folder` can be changed while it runs, and `intercept` can answer a request
 * itself by returning true.
 */
export async function startHost(folder = 'dist', base = '') {
  const host = { folder, intercept: undefined, url: '', stop };
  const server = createServer((request, response) => {
    if (host.intercept?.(request, response)) return;
    if (!request.url.startsWith(`${base}/`)) return void response.writeHead(404).end();
    request.url = request.url.slice(base.length);
    sirv(host.folder, { single: true, dev: true })(request, response);
  });
  function stop() {
    server.close();
    server.closeAllConnections();
  }
  await once(server.listen(0, '127.0.0.1'), 'listening');
  host.url = `http://127.0.0.1:${server.address().port}${base}`;
  return host;
}
