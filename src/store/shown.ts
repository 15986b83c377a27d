export interface Watchable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

type Change<T> = (value: T) => T;

/**
 * A value on screen: what is stored, with the changes that are still being written played over it.
 * Rolling one back is leaving it out, which is right whatever became of the others.
 */
export class Shown<T> implements Watchable<T> {
  private stored: T;
  private shown: T;
  private readonly unwritten = new Set<{ change: Change<T> }>();
  private readonly listeners = new Set<() => void>();

  constructor(stored: T) {
    this.stored = this.shown = stored;
  }

  readonly get = (): T => this.shown;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes in a change that is already stored. */
  update(change: Change<T>): void {
    const stored = change(this.stored);
    if (stored === this.stored) return;
    this.stored = stored;
    this.publish();
  }

  /** Shows `change` at once. It stays, with `finish` applied, only if `write` succeeds. */
  async attempt<Result>(
    write: Promise<Result>,
    change: Change<T>,
    finish: (value: T, result: Result) => T = (value) => value,
  ): Promise<void> {
    const entry = { change };
    this.unwritten.add(entry);
    this.publish();
    try {
      const result = await write;
      this.stored = finish(change(this.stored), result);
    } finally {
      this.unwritten.delete(entry);
      this.publish();
    }
  }

  private publish(): void {
    this.shown = [...this.unwritten].reduce((value, { change }) => change(value), this.stored);
    this.listeners.forEach((listener) => listener());
  }
}
