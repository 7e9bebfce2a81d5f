export { connectStack } from './controlClient';
export { buildMessage } from './messages';
export { startStack } from './startStack';
export { exportWebBuild, WEB_DIRECTORY } from './webBuild';
