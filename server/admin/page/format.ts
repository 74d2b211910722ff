const format = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Istanbul',
    month: 'short',
    year: 'numeric',
    ...options,
  });

const [MONTH, DAY, TIME] = [
  {},
  { day: 'numeric' },
  { day: 'numeric', hour: '2-digit', minute: '2-digit' },
].map(options => format(options as Intl.DateTimeFormatOptions));

/** A day, or a month such as "2026-09". */
export const dayText = (day: string): string =>
  (day.length > 'YYYY-MM'.length ? DAY : MONTH).format(new Date(day));

/** On Turkey's clock. */
export const timeText = (time: string): string => TIME.format(new Date(time));
