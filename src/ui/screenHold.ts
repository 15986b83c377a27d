import { signal } from './signal';

/** What the screen is being held for, in words. */
export const heldFor = signal<string | null>(null);

/** Nothing can be tapped until the task ends, so no tap waits behind it. A second is ignored. */
export async function holdScreen(label: string, task: () => Promise<void>): Promise<void> {
  if (heldFor.get() !== null) return;
  heldFor.set(label);
  try {
    await task();
  } finally {
    heldFor.set(null);
  }
}
