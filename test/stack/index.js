export { connectStack } from './controlClient';
export { buildMessage } from './messages';
export { startStack } from './startStack';
