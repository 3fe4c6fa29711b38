import type { Config } from '../../config';
import type { PushGateway } from '../pushGateway';

export function createPushGateway(_: Config): PushGateway {
  return {};
}
