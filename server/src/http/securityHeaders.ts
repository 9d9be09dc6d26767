import type {RequestHandler} from 'express';
import helmet from 'helmet';

/** For every response. The rest of helmet's headers have no effect on JSON. */
export const BASE_SECURITY_HEADERS: RequestHandler[] = [
  helmet.contentSecurityPolicy({useDefaults: false, directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]}}),
  helmet.crossOriginResourcePolicy(),
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
];

/** For pages, images and files. */
export const DOCUMENT_SECURITY_HEADERS: RequestHandler = helmet();
