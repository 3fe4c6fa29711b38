import { createCrashReporter } from '../../../dev/fakes/crashReporter';
import { getRouteTemplate } from './middleware';
import { scrubError, sendReport } from './reports';
import { installUnhandledErrorHandlers } from './unhandledErrors';

const FRAME = '    at renderRow (address at index.android.bundle:1:2045)';

function buildError(message: string): Error {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
}

describe('scrubError', () => {
  it.each([
    'Invalid CPF 529.982.247-25',
    'Cannot parse "tenho diabetes"',
    'Bearer eyJhbGciOi.eyJzaWQi.c2ln',
    'Bad answer:\n    at Helena Duarte:10:30',
    '',
  ])('keeps only the class and the frames of %j', (message) => {
    const scrubbed = scrubError(buildError(message));

    expect([scrubbed.message, scrubbed.stack]).toEqual(['TypeError', `TypeError\n${FRAME}`]);
  });

  it.each(['529.982.247-25', { cpf: '52998224725' }, undefined])(
    'keeps nothing of the thrown value %j',
    (thrown) => {
      expect(scrubError(thrown).stack).toBe('UnknownError');
    },
  );
});

it.each([
  ['/requests/open', '/requests/open'],
  ['/requests/0b1f6c3e-58a4-4c53-9d0e-1f2a3b4c5d6e/cancel', '/requests/{id}/cancel'],
  ['/statements?type=income_tax', '/statements'],
])('gives %s the route template %s', (url, expected) => {
  expect(getRouteTemplate(url)).toBe(expected);
});

it('resolves although the reporter rejects', async () => {
  const reporter = { recordError: () => Promise.reject(new Error('Reporter is unavailable')) };

  await expect(sendReport(reporter, new Error('TypeError'), 'render')).resolves.toBeUndefined();
});

describe('in a release build', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const previousHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    ErrorUtils.setGlobalHandler(previousHandler);
    Object.assign(globalThis, {
      __DEV__: false,
      HermesInternal: { enablePromiseRejectionTracker },
    });
  });
  afterEach(() => {
    ErrorUtils.setGlobalHandler(originalHandler);
    Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  });

  it('reports an unhandled error', () => {
    const reporter = createCrashReporter();
    installUnhandledErrorHandlers(reporter);

    ErrorUtils.getGlobalHandler()(buildError('CPF 52998224725'), true);

    expect(reporter.reports).toMatchObject([{ source: 'unhandled_error', message: 'TypeError' }]);
  });

  it("passes the scrubbed error to React Native's handler", () => {
    installUnhandledErrorHandlers(createCrashReporter());

    ErrorUtils.getGlobalHandler()(buildError('CPF 52998224725'), true);

    expect(previousHandler.mock.calls).toEqual([[new Error('TypeError'), true]]);
  });

  it('reports an unhandled rejection', () => {
    const reporter = createCrashReporter();
    installUnhandledErrorHandlers(reporter);

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, buildError('CPF 52998224725'));

    expect(reporter.reports).toMatchObject([
      { source: 'unhandled_rejection', message: 'TypeError' },
    ]);
  });
});
