import type {BusinessContext} from '../../context.ts';
import {EXPORT_NAMES, type ExportName} from '../../domain/exports.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {iterateReportRecords} from '../reports/records.ts';
import {parseReportName} from '../reports/routes.ts';
import {periodQuerySchema, reportExportQuerySchema} from '../reports/schemas.ts';
import {listLocationScopes, type LocationScope} from '../reports/scope.ts';
import {buildReport} from '../reports/service.ts';
import {iterateCustomerRows, iterateProductRows, iterateStockRows} from './catalogRows.ts';
import {createCsvResponse, type CsvRow} from './csv.ts';
import {iterateInvoiceRows, iteratePaymentRows} from './ledgerRows.ts';
import {iterateGroupRows, iterateRecordRows} from './reportRows.ts';

type RowSource = (context: BusinessContext, scopes: LocationScope[]) => AsyncIterable<CsvRow[]>;

const ROW_SOURCES: Record<ExportName, RowSource> = {
  products: iterateProductRows,
  stock: iterateStockRows,
  customers: iterateCustomerRows,
  invoices: iterateInvoiceRows,
  payments: iteratePaymentRows,
};

export const exportsModule: ServerModule = {
  routes: [
    ...EXPORT_NAMES.map(name =>
      defineRoute({
        method: 'get',
        path: `/exports/${name}`,
        operationId: `export${name.charAt(0).toUpperCase()}${name.slice(1)}`,
        summary: `Export ${name} as CSV`,
        permission: 'business.manage',
        query: periodQuerySchema,
        response: 'text/csv',
        handle: (context, {query}) =>
          createCsvResponse(name, ROW_SOURCES[name](context, listLocationScopes(context, query))),
      }),
    ),
    defineRoute({
      method: 'get',
      path: '/reports/:name/export',
      operationId: 'exportReport',
      summary: 'Export a report, or the records behind a figure, as CSV',
      permission: 'reports.read',
      query: reportExportQuerySchema,
      response: 'text/csv',
      async handle(context, {params, query}) {
        const name = parseReportName(params.name);
        const pages =
          query.rows === 'records'
            ? iterateRecordRows(name, iterateReportRecords(context, name, query))
            : iterateGroupRows(await buildReport(context, name, query));
        return createCsvResponse(name, pages);
      },
    }),
  ],
};
