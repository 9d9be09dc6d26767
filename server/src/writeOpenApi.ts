import {writeFileSync} from 'node:fs';
import {buildOpenApiDocument} from './http/openApi.ts';
import {serverModules} from './modules/index.ts';

const document = buildOpenApiDocument(serverModules.flatMap(serverModule => serverModule.routes ?? []));
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
