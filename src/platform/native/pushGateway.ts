import type { Config } from '../../config';
import type { LiveAuthentication } from '../../services/api/generated';
import type { PushGateway, PushMessage } from '../pushGateway';

const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat after 25 s without a message. */
const RECEIVE_TIMEOUT_MS = 60_000;

/** Exponential, and random over its upper half, so that phones do not all return at once. */
function computeReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps one authenticated socket open until its session ends or the returned function is called. */
function maintainSocket(url: string, token: string, emit: (message: PushMessage) => void) {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    restartTimer(connect, computeReconnectDelay(failureCount));
    failureCount += 1;
  }

  function handleMessage(message: PushMessage) {
    restartTimer(scheduleReconnect, RECEIVE_TIMEOUT_MS);
    if (message.type === 'ready') failureCount = 0;
    if (message.type === 'session_ended') disconnect();
    emit(message);
  }

  function connect() {
    const authentication: LiveAuthentication = { type: 'authenticate', token };
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = scheduleReconnect;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}

export function createPushGateway(config: Config): PushGateway {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/live`;
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: (token) =>
      maintainSocket(url, token, (message) => handlers.forEach((handler) => handler(message))),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
