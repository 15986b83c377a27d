import { signal } from './signal';

/** What the screen is being held for, in words. The last one shows. */
export const holds = signal<string[]>([]);

/** Nothing can be tapped until the returned function is called. */
export function hold(label: string): () => void {
  holds.set([...holds.get(), label]);
  return () => holds.set(holds.get().filter((other) => other !== label));
}

/** Holds until the task ends, so that no tap waits behind it. A second is ignored. */
export async function holdScreen(label: string, task: () => Promise<void>): Promise<void> {
  if (holds.get().length > 0) return;
  const release = hold(label);
  await task().finally(release);
}
