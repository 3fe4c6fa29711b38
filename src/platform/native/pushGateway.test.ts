import type { PushMessage } from '../pushGateway';
import { createPushGateway } from './pushGateway';

let sockets: FakeSocket[];

class FakeSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();
  url: string;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }
}

const getLastSocket = () => sockets.at(-1)!;
const closeFromServer = () => getLastSocket().onclose?.();
const sendFromServer = (message: PushMessage) =>
  getLastSocket().onmessage?.({ data: JSON.stringify(message) });

function registerGateway() {
  const gateway = createPushGateway({ apiUrl: 'https://api.example', helpLineNumber: '135' });
  const handler = jest.fn();
  gateway.onMessage(handler);
  return { handler, unregister: gateway.register('secret-token') };
}

function measureReconnectDelay(): number {
  const startTime = Date.now();
  closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token in its first message, not in the URL', () => {
  registerGateway();

  getLastSocket().onopen?.();

  expect(getLastSocket().url).toBe('wss://api.example/live');
  expect(getLastSocket().send.mock.calls).toEqual([
    ['{"type":"authenticate","token":"secret-token"}'],
  ]);
});

it('passes a message to its handler', () => {
  const { handler } = registerGateway();

  sendFromServer({ type: 'refetch' });

  expect(handler.mock.calls).toEqual([[{ type: 'refetch' }]]);
});

it('doubles the reconnect delay up to a limit', () => {
  registerGateway();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

it('adds jitter to the reconnect delay', () => {
  registerGateway();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(measureReconnectDelay()).toBe(1500);
});

it('resets the backoff once a socket is ready', () => {
  registerGateway();
  measureReconnectDelay();

  sendFromServer({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(1000);
});

it('replaces a socket that receives no heartbeat', () => {
  registerGateway();
  sendFromServer({ type: 'ready' });

  jest.advanceTimersByTime(61_000);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after the session ends', () => {
  registerGateway();

  sendFromServer({ type: 'session_ended' });
  closeFromServer();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

it('closes its socket for good when unregistered', () => {
  const { unregister } = registerGateway();

  unregister();
  closeFromServer();
  jest.advanceTimersByTime(600_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
});
