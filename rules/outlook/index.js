export { changeFigures } from './changes.js';
export { isHeadingOver, likelyRange } from './doubt.js';
export { outlookOddities, paceOddities } from './oddities.js';
export { assessOutlook, outlookFigures, stageOutlook, sumOfOutlooks } from './stageOutlook.js';
export { TUNING } from './tuning.js';
