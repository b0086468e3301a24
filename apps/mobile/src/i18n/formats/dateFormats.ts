import { NO_BREAK_SPACE } from "./conventions";
import { cacheBy } from "./intlCache";

/** A moment: a Date, milliseconds or an ISO time. */
type Moment = Date | number | string;

export interface DateFormats {
  /** A calendar date ("2027-03-04") reads the same in every time zone; a moment gives its local day. */
  date(day: Moment): string;
  dateTime(moment: Moment): string;
  /** The headings of a calendar, from a calendar date. */
  month(day: string): string;
  weekdayInitial(day: string): string;
  /** The next 00:00 UTC on the local clock. */
  resetTime(now?: Moment): string;
}

const DAY = { year: "numeric", month: "short", day: "numeric" } as const;
const CLOCK = { hour: "numeric", minute: "2-digit" } as const;
const STYLES = {
  calendarDate: { ...DAY, timeZone: "UTC" },
  month: { year: "numeric", month: "long", timeZone: "UTC" },
  weekdayInitial: { weekday: "narrow", timeZone: "UTC" },
  localDate: DAY,
  dateTime: { ...DAY, ...CLOCK },
  time: CLOCK
} as const;

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
// Newer locale data puts a narrow space before "PM", and the Chinese font has none.
const NARROW_SPACE = /\u202f/g;

export function createDateFormats(locale: string): DateFormats {
  const formatOf = cacheBy((style: keyof typeof STYLES) => new Intl.DateTimeFormat(locale, STYLES[style]));
  const write = (style: keyof typeof STYLES, moment: Moment): string =>
    formatOf(style).format(new Date(moment)).replace(NARROW_SPACE, NO_BREAK_SPACE);

  return {
    date: (day) =>
      write(typeof day === "string" && CALENDAR_DATE.test(day) ? "calendarDate" : "localDate", day),
    dateTime: (moment) => write("dateTime", moment),
    month: (day) => write("month", day),
    weekdayInitial: (day) => write("weekdayInitial", day),
    resetTime: (now = Date.now()) => write("time", new Date(now).setUTCHours(24, 0, 0, 0))
  };
}
