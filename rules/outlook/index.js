export { stageOutlook } from './stageOutlook.js';
