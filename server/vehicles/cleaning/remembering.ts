/** Works each answer out once. The memory lasts as long as the function that is returned. */
export function remembering<Texts extends string[], Result>(work: (...texts: Texts) => Result) {
  const results = new Map<string, Result>();
  return (...texts: Texts): Result => {
    const key = texts.join('\0');
    const result = results.get(key) ?? work(...texts);
    results.set(key, result);
    return result;
  };
}
