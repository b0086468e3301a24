const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** The day that a moment falls on for this device, as YYYY-MM-DD. */
export function calendarDateOf(moment: Date): string {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Noon on this device's clock, which exists on every day, even one whose midnight is skipped. */
export function noonOf(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

/** Every day of the month that lies `monthsAhead` of a date's own. */
export function daysOfMonth(calendarDate: string, monthsAhead: number): string[] {
  const start = noonOf(calendarDate);
  const [year, month] = [start.getFullYear(), start.getMonth() + monthsAhead];
  const length = new Date(year, month + 1, 0, 12).getDate();
  return Array.from({ length }, (_, index) => calendarDateOf(new Date(year, month, index + 1, 12)));
}
