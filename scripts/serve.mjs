// Serves the browser build in dist/ to this computer only.
import { createServer } from 'node:http';

import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8090);
const files = sirv(process.env.DIST ?? 'dist', {
  dev: true,
  single: true,
  etag: true,
  setHeaders(response) {
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    response.setHeader('Cross-Origin-Embedder-Policy', 'credentialless');
  },
});

createServer(files).listen(port, '127.0.0.1', () => console.log(`http://127.0.0.1:${port}`));
