/** What typed text means. */
export interface Reading<Value> {
  /** Left out if the text cannot be read. Of two meanings, it is the likelier. */
  value?: Value;
  /** Its meanings, where it has more than one. */
  choices?: Value[];
}

const tidied = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?: ?/g, ':')
    .replace(/(\d),(\d)/, '$1.$2')
    .trim()
    .replace(/^(about|around|approx\.?|at|~) ?|\.$/g, '');

const asTime = (hour: number, minute: string): string => `${String(hour % 24).padStart(2, '0')}:${minute}`;

const TIME = /^(\d\d?)(?:(?:[:. ]| ?h ?)?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?m?|h|hrs?|uhr|o['’]?clock)?$/;

/** Reads "1.30pm", "1330" or "13h30" as HH:mm. */
export function readTimeOfDay(text: string): Reading<string> {
  const typed = tidied(text)
    .replace(/^(12 ?)?(noon|midday)$/, '12pm')
    .replace(/^(12 ?)?midnight$/, '12am');
  const [, digits, minute = '00', period] = TIME.exec(typed) ?? [];
  const hour = Number(digits);
  if (digits === undefined || hour > 24) return {};
  const value = asTime(hour, minute);
  if (hour === 0 || hour > 12) return period && period !== (hour % 24 === 0 ? 'a' : 'p') ? {} : { value };
  const [am, pm] = [asTime(hour % 12, minute), asTime((hour % 12) + 12, minute)];
  if (period) return { value: period === 'a' ? am : pm };
  if (digits.startsWith('0')) return { value };
  // "11:30" is a complete 24-hour time. "1:30" is not, and at a wedding it is the afternoon.
  return { value: hour < 10 ? pm : value, choices: [am, pm] };
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';
const SECONDS = '(?:s|secs?|seconds?)';
const PAIR = /^(\d+)[:.]([0-5]\d)$/;

/** Reads "1h30", "1.5 h" or "90 min" as a count of the smaller unit, of which the larger holds 60. */
function readWithUnits(typed: string, large: string, small: string): number | null {
  const pattern = `^(?:${NUMBER} ?${large}(?:,? (?:and )?)?)?(?:${NUMBER} ?${small}?)?$`;
  const [whole, larger = 0, smaller = 0] = new RegExp(pattern).exec(typed) ?? [];
  return whole ? Math.round(Number(larger) * 60 + Number(smaller)) : null;
}

/** Reads "90", "1h30" or "1.5 hours" as minutes. */
export function readMinutes(text: string): Reading<number> {
  const typed = tidied(text)
    .replace(/^half an hour$/, '30')
    .replace(/^(an|one) hour/, '1h')
    .replace(/ and a half$/, ' 30');
  const either = (value: number, other: number): Reading<number> =>
    value === Math.round(other) ? { value } : { value, choices: [value, Math.round(other)] };

  const figure = typed.replace(new RegExp(` ?${HOURS}$`), '');
  const [, hours, minutes] = PAIR.exec(figure) ?? [];
  if (hours !== undefined) {
    const value = Number(hours) * 60 + Number(minutes);
    // "1.25" may be an hour and a quarter, and "3:30" the length of a song.
    if (figure.includes('.')) return either(value, Number(figure) * 60);
    return figure === typed && value >= 60 ? either(value, value / 60) : { value };
  }
  const value = readWithUnits(/^\d+\.\d+$/.test(typed) ? `${typed}h` : typed, HOURS, MINUTES);
  return value === null ? {} : { value };
}

/** Up to this, a number alone is minutes. Nobody shortens a song to 3 seconds. */
const MOST_BARE_MINUTES = 15;

/** Reads "2:30", "2.30", "2m30" or "150" as milliseconds. */
export function readSongLength(text: string): number | null {
  const typed = tidied(text);
  const [, minutes, seconds] = PAIR.exec(typed.replace(new RegExp(` ?${MINUTES}$`), '')) ?? [];
  if (minutes !== undefined) return (Number(minutes) * 60 + Number(seconds)) * 1000;
  const value = readWithUnits(Number(typed) <= MOST_BARE_MINUTES ? `${typed}m` : typed, MINUTES, SECONDS);
  return value === null ? null : value * 1000;
}
