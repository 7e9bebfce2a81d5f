export { connectStack } from './controlClient';
export { buildMessage } from './messages';
export { startStack } from './startStack';
export { exportProductionBuild, exportWebBuild, WEB_DIRECTORY } from './webBuild';
