import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Built files carry a hash in their name, so only the page itself is ever checked again. */
function setHeaders(response, path) {
  const hashed = /[0-9a-f]{32}/.test(path);
  response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves a built app on this machine only. Port 0 takes any free port. */
export async function serve(folder, port) {
  const server = createServer(sirv(folder, { single: true, etag: true, setHeaders }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
