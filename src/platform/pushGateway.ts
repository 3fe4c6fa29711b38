import type { LiveProtocol } from '../services/api/generated';

export type PushMessage = LiveProtocol['server'];

export interface PushGateway {
  /** Receives the messages of the session of `token`, until the returned function is called. */
  register(token: string): () => void;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
