/** Reads hours worked as people type them: 7.5, 7,5, 7:30, 7h30, 7½, 45 min. */
import { HOUR_DECIMALS } from '../books/labour.js';
import { LIMITS } from '../records/limits.js';
import { readDigits, readTyped, toSteps } from './typed.js';

const STEPS_IN_HOUR = 10 ** HOUR_DECIMALS;

const HOUR = '(?:h|hs|hrs?|hours?|or[aăe]|horas?|heures?|std|stunden?)\\.?';
const MINUTE = "(?:'|(?:m|mn|mins?|minut(?:es?|os?|en)?)\\.?)";
const FRACTIONS = { '¼': 15, '1/4': 15, '½': 30, '1/2': 30, '¾': 45, '3/4': 45 };

/** Each gives hours and minutes. "7:5" and "7h5" are left out: five minutes, or half an hour? */
const CLOCK_FORMS = [
  `(\\d+) ?: ?([0-5]\\d)(?::00)?(?: ?${HOUR})?`,
  `(\\d+) ?${HOUR} ?([0-5]\\d)`,
  `(\\d+) ?${HOUR} ?([0-5]?\\d) ?${MINUTE}`,
  `()(\\d+) ?${MINUTE}`,
  `(\\d*) ?([¼½¾])(?: ?${HOUR})?`,
  `(?:(\\d+) )?(1/4|1/2|3/4)(?: ?${HOUR})?`,
].map((form) => new RegExp(`^${form}$`));
const TRAILING_HOUR = new RegExp(` ?${HOUR}$`);

/** Ten-thousandths of an hour, or null. */
function readSteps(text) {
  const clock = CLOCK_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (clock) {
    const minutes = Number(clock[1] ?? 0) * 60 + Number(FRACTIONS[clock[2]] ?? clock[2]);
    return Math.round((minutes * STEPS_IN_HOUR) / 60);
  }
  const digits = readDigits(text.replace(TRAILING_HOUR, ''));
  return digits && toSteps(digits, HOUR_DECIMALS);
}

/** `{ hours }` to four decimals, or `{ error }`: empty, malformed or out_of_range. */
export const parseHours = (typed) =>
  readTyped(typed, 'out_of_range', (text) => {
    const steps = readSteps(text.replace(/^[-+] ?/, ''));
    if (steps === null) return { error: 'malformed' };
    const hours = steps / STEPS_IN_HOUR;
    return text.startsWith('-') || hours === 0 || hours > LIMITS.hoursPerEntry
      ? { error: 'out_of_range' }
      : { hours };
  });
