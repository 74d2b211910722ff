/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function sendText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
