export { changeFigures } from './changes.js';
export { outlookFigures, stageOutlook, sumOfOutlooks } from './stageOutlook.js';
