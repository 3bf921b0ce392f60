const MONTHS = 'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(' ');

/** Each gives three parts, then the time. */
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)日?(?!\d)(.*)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)([T _].*|\d{6}\D*|)$/;
const DAY_THEN_NAME = /^(?:[A-Z]+,? )?(\d\d?)[ -]([A-Z]{3,})\.?[ -](\d{4})(?!\d)(.*)$/;
const NAME_THEN_DAY = /^(?:[A-Z]+,? )?([A-Z]{3,})\.? (\d\d?),? (\d{4})(?!\d)(.*)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?!\d)(.*)$/;

const TIME = /^,?[T _]?(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?([AP]M)? ?(.*?)(?: \(.*\))?$/;
const OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;
/** RFC 2822's names, in hours. */
const ZONES = { Z: 0, UT: 0, UTC: 0, GMT: 0, EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7 };

const YEAR_MS = 366 * 86_400_000;

/** Seconds or milliseconds since 1970. A count that falls before 2000 or in the future is more likely something else. */
function fromEpoch(text: string): Date | null {
  const isLikely = (ms: number) => ms >= Date.UTC(2000, 0) && ms <= Date.now() + YEAR_MS;
  const ms = /^\d+(\.\d+)?$/.test(text) ? [Number(text), 1000 * Number(text)].find(isLikely) : undefined;
  return ms ? new Date(Math.round(ms)) : null;
}

const monthOf = (name: string) => 1 + MONTHS.findIndex((month) => month.startsWith(name));

function dayOf(text: string): [year: number, month: number, day: number, time: string] | null {
  let parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (parts) return [+parts[1], +parts[2], +parts[3], parts[4]];
  if ((parts = DAY_THEN_NAME.exec(text))) return [+parts[3], monthOf(parts[2]), +parts[1], parts[4]];
  if ((parts = NAME_THEN_DAY.exec(text))) return [+parts[3], monthOf(parts[1]), +parts[2], parts[4]];
  if (!(parts = YEAR_LAST.exec(text))) return null;
  const [month, day] = [+parts[1], +parts[2]].sort((a, b) => a - b);
  // 01/02/2024 is two different days.
  return day > 12 || day === month ? [+parts[3], month, day, parts[4]] : null;
}

/** Minutes east of Greenwich, or NaN. */
function offsetOf(zone: string): number {
  const [, sign, hours, minutes = '0'] = OFFSET.exec(zone) ?? [];
  if (!sign) return 60 * ZONES[zone as keyof typeof ZONES];
  return +hours < 24 && +minutes < 60 ? (sign === '-' ? -1 : 1) * (60 * +hours + +minutes) : NaN;
}

function fromParts(text: string): Date | null {
  const [year, month, day, rest] = dayOf(text) ?? [0, 0, 0, ''];
  // `Date` would turn 30 February into a day in March.
  if (year < 1900 || year > 3000 || new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) return null;
  const time = TIME.exec(rest || '12:00');
  if (!time) return null;
  const [, hours, minutes, seconds = '0', fraction = '0', half, zone] = time;
  // ISO 8601 has 24:00 for the end of a day.
  const lastHour = half ? 12 : +minutes + +seconds + +fraction === 0 ? 24 : 23;
  if (+hours > lastHour || +minutes > 59 || +seconds > 59) return null;
  const hour = half ? (+hours % 12) + (half === 'PM' ? 12 : 0) : +hours;
  const fields = [year, month - 1, day, hour, +minutes, +seconds, +fraction.padEnd(3, '0').slice(0, 3)] as const;
  return zone ? new Date(Date.UTC(...fields) - 60_000 * offsetOf(zone)) : new Date(...fields);
}

/**
 * A date in any spelling that has one reading, as an ISO timestamp. Without a zone it is local time, and without a
 * time, noon. `Date.parse` guesses, and each engine guesses differently.
 */
export function readDate(written: string): string | null {
  const text = written.normalize('NFKC').trim().toUpperCase().replace(/\s+/g, ' ');
  return (fromEpoch(text) ?? fromParts(text))?.toJSON() ?? null;
}
