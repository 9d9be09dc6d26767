import {once} from 'node:events';
import express from 'express';
import {FONT_FILES, renderPreviewPage} from '../../dev/previewPage.js';

/** Serves the built preview. The `serverUrl` cookie names the API of each browser context. */
export async function startPreviewHost() {
  const app = express();
  app.use(express.static('dev/.build/preview'));
  app.use('/assets/src/assets', express.static('src/assets'));
  app.get('/fonts/:family', (request, response) => response.sendFile(FONT_FILES[request.params.family]));
  app.use((request, response) => {
    const serverUrl = /serverUrl=([^;]+)/.exec(request.headers.cookie ?? '')?.[1];
    response.send(renderPreviewPage({serverUrl, scriptUrl: '/index.js', styleSheetUrl: '/index.css'}));
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {url: `http://127.0.0.1:${httpServer.address().port}`, stop: () => httpServer.close().closeAllConnections()};
}
