/** expo-localization would also work out currencies and calendars, which slows the start. */
export function deviceLocales(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
