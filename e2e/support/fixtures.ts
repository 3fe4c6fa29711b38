/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import type { ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';

import { test as base, type BrowserContext, type Page } from '@playwright/test';
import getPort from 'get-port';

import { stopProcess } from '../../dev/scripts/processes';
import { OPERATOR_KEY } from '../../dev/scripts/serverCommands';
import { ApiClient } from './apiClient';
import { configurePreview } from './browser';
import { TestDatabase } from './database';
import { getTestEnvironment } from './environment';
import {
  insertAccount,
  insertPerson,
  type Account,
  type AccountOptions,
  type Person,
  type PersonOptions,
} from './people';
import { startApiProcess } from './serverProcesses';

interface TestFixtures {
  apiUrl: string;
  /** A client that sends `token`, or no credentials. */
  createApiClient: (token?: string) => Promise<ApiClient>;
  operatorApi: ApiClient;
  /** A client with a session of its own for `account`. */
  createUserApi: (account: Pick<Account, 'cpf' | 'password'>) => Promise<ApiClient>;
  /** An insured person who has not registered. */
  createPerson: (options?: PersonOptions) => Promise<Person>;
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** A page on another phone: a browser context with its own storage. */
  openSecondPage: (options?: { apiUrl?: string }) => Promise<Page>;
  /** Starts another API process on the same database, and returns its URL. */
  startSecondApi: () => Promise<string>;
}

export const test = base.extend<TestFixtures, { database: TestDatabase }>({
  database: [
    async ({}, provide) => {
      const database = new TestDatabase(getTestEnvironment().databaseUrl);
      await provide(database);
      await database.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, provide) => provide(getTestEnvironment().previewUrl),

  apiUrl: ({}, provide) => provide(getTestEnvironment().apiUrl),

  // Uvicorn trusts this header from loopback, so each test has its own per-address throttles.
  extraHTTPHeaders: ({}, provide) =>
    provide({ 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` }),

  context: async ({ context, apiUrl }, provide) => {
    await configurePreview(context, apiUrl);
    await provide(context);
  },

  createApiClient: async ({ playwright, apiUrl, extraHTTPHeaders }, provide) => {
    const clients: ApiClient[] = [];
    await provide(async (token) => {
      const context = await playwright.request.newContext({
        baseURL: apiUrl,
        extraHTTPHeaders: {
          ...extraHTTPHeaders,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      });
      const client = new ApiClient(context);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.context.dispose()));
  },

  operatorApi: async ({ createApiClient }, provide) => provide(await createApiClient(OPERATOR_KEY)),

  createUserApi: ({ createApiClient }, provide) =>
    provide(async ({ cpf, password }) => {
      const anonymousApi = await createApiClient();
      const { token } = await anonymousApi.post<{ token: string }>('/sessions', {
        identifier: cpf,
        password,
        deviceName: 'API client',
      });
      return createApiClient(token);
    }),

  createPerson: ({ database }, provide) =>
    provide((options = {}) => insertPerson(database, options)),

  createAccount: ({ database }, provide) =>
    provide((options = {}) => insertAccount(database, options)),

  openSecondPage: async ({ browser, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      await configurePreview(context, options?.apiUrl ?? apiUrl);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  startSecondApi: async ({}, provide) => {
    const children: ChildProcess[] = [];
    await provide(async () => {
      const apiUrl = `http://127.0.0.1:${await getPort()}`;
      children.push(await startApiProcess({ ...getTestEnvironment(), apiUrl }));
      return apiUrl;
    });
    await Promise.all(children.map(stopProcess));
  },
});
