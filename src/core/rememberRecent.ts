const KEPT = 500;

/** For slow work on text: a part's keys all ask about one name, and an import repeats its words. */
export function rememberRecent<T>(work: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    if (results.size > KEPT) results.clear();
    const result = results.get(text) ?? work(text);
    results.set(text, result);
    return result;
  };
}
