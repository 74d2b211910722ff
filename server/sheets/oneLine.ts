/** Text with no line breaks, control characters, half characters or doubled spaces. */
export const oneLine = (text: string): string =>
  text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
