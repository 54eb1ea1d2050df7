import { exact, sum, type Exact } from './exact';
import { RULES } from './rules';
import { readNumber, type DecimalMark, type Reading } from './typedNumber';

const UNITS = [
  { seconds: 86_400, names: /^(d|days?|д)$/ },
  { seconds: 3600, names: /^(h|hrs?|hours?|std|ч)$/ },
  { seconds: 60, names: /^(m|mins?|minutes?|м|мин)$/ },
  { seconds: 1, names: /^(s|secs?|seconds?|с|сек)$/ },
];
const HOURS_INDEX = 1;

function parseClockFormat(text: string): Exact | null {
  const [, hours, minutes = '0', seconds = '0'] =
    /^(\d+):([0-5]?\d)?(?::([0-5]?\d))?(?: ?h)?$/.exec(text) ?? [];
  return hours ? exact(hours).times(60).plus(minutes).times(60).plus(seconds) : null;
}

/** A bare number is hours, or the next smaller unit after another, as in "1h 30". */
function parseUnitFormat(text: string, mark: DecimalMark): Exact | null {
  const parts: Exact[] = [];
  let previousIndex = -1;
  let remainder = text;
  while (remainder) {
    const [match, digits = '', name] = /^([.,]?\d[\d.,]*) ?([a-zа-я]*)[., ]*/.exec(remainder) ?? [];
    const impliedIndex = previousIndex < 0 ? HOURS_INDEX : previousIndex + 1;
    const index = name ? UNITS.findIndex(unit => unit.names.test(name)) : impliedIndex;
    const unit = UNITS[index];
    const amount = readNumber(digits, mark, RULES.money);
    remainder = remainder.slice(match?.length);
    if (!match || !unit || index <= previousIndex || 'fault' in amount || (!name && remainder)) {
      return null;
    }
    parts.push(exact(amount.value ?? 0).times(unit.seconds));
    previousIndex = index;
  }
  return sum(parts);
}

/** Reads "1.5", "1:30" or "1h 30m" as seconds. */
export function readDuration(typed: string, mark: DecimalMark): Reading {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  if (text === '') {
    return { value: null };
  }
  if (/^[-−–]/.test(text)) {
    return { fault: 'negative' };
  }
  const seconds = text.includes(':') ? parseClockFormat(text) : parseUnitFormat(text, mark);
  if (!seconds) {
    return { fault: 'notTime' };
  }
  return seconds.compare(RULES.seconds.max) > 0
    ? { fault: 'tooLarge' }
    : { value: seconds.toDecimal(RULES.seconds.places) };
}

/** Parses "90", "1:30" or "1h 30m" as minutes. */
export function parseMinutes(text: string, decimalMark: DecimalMark): Reading {
  const isBareNumber = /^[\d\s.,]*$/.test(text);
  if (isBareNumber) {
    return readNumber(text, decimalMark, RULES.minutes);
  }
  const duration = readDuration(text, decimalMark);
  if ('fault' in duration || duration.value === null) {
    return duration;
  }
  const minutes = exact(duration.value).over(60);
  if (minutes.compare(RULES.minutes.max) > 0) {
    return { fault: 'tooLarge' };
  }
  return { value: minutes.toDecimal(RULES.minutes.places) };
}
