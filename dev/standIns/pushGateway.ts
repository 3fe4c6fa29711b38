import type { Config } from '../../src/config';
import type { PushGateway } from '../../src/platform/pushGateway';

export function createPushGateway(_: Config): PushGateway {
  return {};
}
