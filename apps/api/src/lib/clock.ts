/** The time in milliseconds. Passed in, so that tests can move it. */
export type Clock = () => number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isoTime = (time: number): string => new Date(time).toISOString();
