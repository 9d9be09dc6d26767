import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {findImportProgress} from './queries.ts';
import {importProgressSchema, importRequestSchema, importResultSchema} from './schemas.ts';
import type * as ImportService from './service.ts';

/** Loads the parsers on the first import, so that a server that never imports does not hold them in memory. */
const importFile: typeof ImportService.importFile = async (...parameters) =>
  (await import('./service.ts')).importFile(...parameters);

export const importsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/imports/products',
      operationId: 'importProducts',
      summary: 'Preview or import products and opening stock from CSV, TSV or XLSX',
      permission: 'catalog.edit',
      bodyEncoding: 'multipart',
      body: importRequestSchema,
      response: importResultSchema,
      handle: (context, {body, request}) => importFile(context, 'products', request.file?.buffer, body),
    }),
    defineRoute({
      method: 'post',
      path: '/imports/customers',
      operationId: 'importCustomers',
      summary: 'Preview or import customers from CSV, TSV or XLSX',
      permission: 'business.manage',
      bodyEncoding: 'multipart',
      body: importRequestSchema,
      response: importResultSchema,
      handle: (context, {body, request}) => importFile(context, 'customers', request.file?.buffer, body),
    }),
    defineRoute({
      method: 'get',
      path: '/imports/:id/progress',
      operationId: 'getImportProgress',
      summary: 'Read how many rows of an import are committed; 404 until its first batch',
      permission: 'business.manage',
      response: importProgressSchema,
      handle: (context, {params}) => requireRecord(findImportProgress(context, params.id), 'imports', params.id),
    }),
  ],
};
