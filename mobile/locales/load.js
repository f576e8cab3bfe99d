/** A phone has every language in its one bundle. */
import { labels } from './index';

export const bundled = labels;

export const fetchLabels = async (language) => labels[language];
