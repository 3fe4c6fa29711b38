/** A browser has the same WebSocket API as a phone. */
export { createPushGateway } from '../../src/platform/native/pushGateway';
