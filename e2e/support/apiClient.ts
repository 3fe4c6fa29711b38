import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

/** A JSON client for arranging data. Its methods throw on an error status. */
export class ApiClient {
  /** `context` is Playwright's own client, for a test that inspects a status or sends a file. */
  constructor(readonly context: APIRequestContext) {}

  get<Body>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  post<Body>(path: string, data?: object): Promise<Body> {
    return this.sendRequest('POST', path, data);
  }

  put<Body>(path: string, data: object): Promise<Body> {
    return this.sendRequest('PUT', path, data);
  }

  patch<Body>(path: string, data: object): Promise<Body> {
    return this.sendRequest('PATCH', path, data);
  }

  delete<Body>(path: string): Promise<Body> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await this.context.fetch(path, {
      method,
      data,
      headers: { 'Idempotency-Key': randomUUID() },
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Body);
  }
}
