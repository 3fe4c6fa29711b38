import type { PushGateway, PushMessage } from '../../src/platform/pushGateway';

export function createPushGateway() {
  const handlers = new Set<(message: PushMessage) => void>();
  const fake = {
    registeredToken: undefined as string | undefined,
    /** Delivers `message` as the server would: only while a session is registered. */
    emit(message: PushMessage): void {
      if (fake.registeredToken) handlers.forEach((handler) => handler(message));
    },

    register(token: string) {
      fake.registeredToken = token;
      return () => {
        fake.registeredToken = undefined;
      };
    },
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return fake satisfies PushGateway;
}
