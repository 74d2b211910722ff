export const deviceLocale = (): string => new Intl.DateTimeFormat().resolvedOptions().locale;
