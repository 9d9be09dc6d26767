import {z} from 'zod';
import {REPORT_NAMES, type ReportName} from '../../domain/reports.ts';
import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {periodQuerySchema, recordsQuerySchema, reportRecordSchema, reportSchema} from './schemas.ts';
import {buildReport, listReportRecords} from './service.ts';

export function parseReportName(value: string): ReportName {
  return requireRecord(
    REPORT_NAMES.find(name => name === value),
    'reports',
    value,
  );
}

export const reportsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/reports/:name',
      operationId: 'getReport',
      summary: `Get a report: ${REPORT_NAMES.join(', ')}`,
      permission: 'reports.read',
      query: periodQuerySchema,
      response: reportSchema,
      handle: (context, {params, query}) => buildReport(context, parseReportName(params.name), query),
    }),
    defineRoute({
      method: 'get',
      path: '/reports/:name/records',
      operationId: 'listReportRecords',
      summary: 'List the records behind a figure',
      permission: 'reports.read',
      query: recordsQuerySchema,
      response: z.object({items: z.array(reportRecordSchema), nextCursor: z.string().nullable()}),
      async handle(context, {params, query}) {
        const records = await listReportRecords(context, parseReportName(params.name), query);
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + query.limit;
        return {
          items: records.slice(startIndex, endIndex),
          nextCursor: endIndex < records.length ? String(endIndex) : null,
        };
      },
    }),
  ],
};
