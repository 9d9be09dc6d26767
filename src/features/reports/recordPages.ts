import {baseApi} from '../../services/baseApi';
import type {ListReportRecordsApiArg, ListReportRecordsApiResponse} from '../../services/api.generated';

const PAGE_SIZE = 500;

type RecordsArg = Omit<ListReportRecordsApiArg, 'limit' | 'cursor'>;

/** The generator emits no infinite queries, so this endpoint pages `listReportRecords` with its generated types. */
export const {useListReportRecordPagesInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    listReportRecordPages: build.infiniteQuery<ListReportRecordsApiResponse, RecordsArg, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: lastPage => lastPage.nextCursor},
      keepUnusedDataFor: 0,
      query: ({queryArg: {name, ...params}, pageParam}) => ({
        url: `/reports/${name}/records`,
        params: {...params, limit: PAGE_SIZE, cursor: pageParam ?? undefined},
      }),
    }),
  }),
});
