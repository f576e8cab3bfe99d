/** Reads a percentage as people type it: 20, 20,5, 20.5 %. */
import { readDigits, readTyped, toSteps } from './typed.js';

const PERCENT_MARK = /^% ?| ?(%|pct|per ?cent|prozent|la sut[aă]|por ?ciento|pour ?cent)$/;

/** `{ percent }` from 0 to `max`, or `{ error }`: empty, malformed, out_of_range or too_precise. */
export const parsePercent = (typed, { max = 100, decimals = 2 } = {}) =>
  readTyped(typed, 'out_of_range', (text) => {
    const digits = readDigits(text.replace(/^[-+] ?/, '').replace(PERCENT_MARK, ''));
    if (!digits) return { error: 'malformed' };
    const percent = toSteps(digits, decimals) / 10 ** decimals;
    if (text.startsWith('-') || percent > max) return { error: 'out_of_range' };
    return /[1-9]/.test(digits.fraction.slice(decimals)) ? { error: 'too_precise' } : { percent };
  });
