import type { PushGateway } from '../../src/platform/pushGateway';

export function createPushGateway(): PushGateway {
  return {};
}
