export { connectStack } from './controlClient';
export { startStack } from './startStack';
export { exportProductionBuild, exportWebBuild, WEB_DIRECTORY } from './webBuild';
