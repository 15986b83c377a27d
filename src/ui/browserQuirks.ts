// Phones need none of these. See the .web.ts twin.

export function swallowRepeatTap(): void {}

export function selectOnFocus(_input: unknown): void {}

export function interceptBrowserBack(_onBack: () => void): () => void {
  return () => {};
}

export function watchDragPointer(_list: unknown): { hold(): void; stop(): void } {
  return { hold() {}, stop() {} };
}
