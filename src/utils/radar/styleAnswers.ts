/** Whether a map style can be had now. Only the status is read, since the map fetches the style itself. */
export const styleAnswers = (url: string, cancel: AbortSignal): Promise<boolean> =>
  fetch(url, { signal: cancel }).then(
    response => response.ok,
    () => false,
  );
