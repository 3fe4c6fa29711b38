import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import type { Environment } from '../../platform/environment';
import { type SessionState, selectToken, sessionEnded } from '../../store/sessionSlice';
import { synchronizeClock } from '../clock';
import type { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;

export interface ApiCall extends Omit<AxiosRequestConfig, 'data' | 'headers'> {
  url: string;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
}

function convertToFailure(response: AxiosResponse | undefined): ApiFailure {
  if (!response) {
    return { kind: 'network' };
  }
  // A proxy's error page has no problem code.
  return response.status < 500 && typeof response.data?.code === 'string'
    ? { kind: 'refused', problem: response.data }
    : { kind: 'server', status: response.status, requestId: response.headers['x-request-id'] };
}

export const baseQuery: BaseQueryFn<ApiCall, unknown, ApiFailure> = async (
  { body, headers, ...options },
  { dispatch, extra, getState, signal },
) => {
  const { config } = extra as Environment;
  const getToken = () => selectToken(getState() as { session: SessionState });
  const token = getToken();

  try {
    const response = await axios.request({
      baseURL: config.apiUrl,
      timeout: TIMEOUT_MS,
      paramsSerializer: { indexes: null },
      signal,
      data: body,
      headers: { ...headers, Authorization: token && `Bearer ${token}` },
      ...options,
    });
    if (token && getToken() !== token) {
      // The session ended during the call, and the store may now belong to someone else.
      return { error: { kind: 'network' } };
    }
    // A revalidated response may carry the Date of the copy in the HTTP cache.
    if (response.headers.date && !response.headers.etag) {
      synchronizeClock(Date.parse(response.headers.date));
    }
    return { data: response.status === 204 ? null : response.data };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status === 401 && token && getToken() === token) {
      dispatch(sessionEnded('expired'));
    }
    return { error: convertToFailure(error.response) };
  }
};
