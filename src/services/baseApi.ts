import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {HttpClient, HttpResponse} from './httpClient';
import {getProblem, type Problem} from './requestError';

interface EndpointRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

/** The thunk argument of every store. */
export interface ApiServices {
  client: HttpClient;
  onResponse?(response: HttpResponse<unknown>, isMutation: boolean): void;
  onFailure?(problem: Problem): void;
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, Problem> = async (
  {body, ...request},
  {extra, type},
) => {
  const services = extra as ApiServices;
  try {
    const response = await services.client.send({...request, data: body});
    services.onResponse?.(response, type === 'mutation');
    return {data: response.body};
  } catch (error) {
    const problem = getProblem(error);
    services.onFailure?.(problem);
    return {error: problem};
  }
};

/** For calls that need a connection. An edit that may be made offline is a command in the outbox instead. */
export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
