import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import type { Config } from '../../config';
import { synchronizeClock } from '../clock';
import type { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;

export interface ApiCall extends Omit<AxiosRequestConfig, 'data' | 'headers'> {
  url: string;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
}

export type CallResult<Data> =
  | { data: Data; error?: undefined }
  | { data?: undefined; error: ApiFailure; meta: { method: string; url: string } };

function convertToFailure(response: AxiosResponse | undefined): ApiFailure {
  if (!response) {
    return { kind: 'network' };
  }
  // A proxy's error page has no problem code.
  return response.status < 500 && typeof response.data?.code === 'string'
    ? { kind: 'refused', problem: response.data }
    : { kind: 'server', status: response.status, requestId: response.headers['x-request-id'] };
}

/** One HTTP call, outside the store. Screens use the generated hooks instead. */
export async function sendCall<Data>(
  config: Config,
  { body, headers, ...options }: ApiCall,
  token?: string,
): Promise<CallResult<Data>> {
  try {
    const response = await axios.request({
      baseURL: config.apiUrl,
      timeout: TIMEOUT_MS,
      paramsSerializer: { indexes: null },
      data: body,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
      ...options,
    });
    // A revalidated response may carry the Date of the copy in the HTTP cache.
    if (response.headers.date && !response.headers.etag) {
      synchronizeClock(Date.parse(response.headers.date));
    }
    return { data: response.status === 204 ? null : response.data };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const meta = { method: options.method ?? 'GET', url: options.url };
    return { error: convertToFailure(error.response), meta };
  }
}
