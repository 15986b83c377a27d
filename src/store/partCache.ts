import isEqual from 'lodash/isEqual';

import { quantityAfter, TAP_WINDOW_MS, type Step } from '@/core/ledger';
import type { Part } from '@/core/types';
import type { Repository } from '@/repositories/repository';

export interface LivePart {
  /** The part as the database last gave it. */
  stored: Part;
  /** With the taps that are still being written. */
  quantity: number;
  /** The net of the taps that are merging now. */
  tapNet: number;
}

interface Burst {
  net: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** The parts that screens have read. Each has its own listeners, so a tap renders one row. */
export class PartCache {
  private readonly repository: Repository;
  private readonly parts = new Map<string, LivePart>();
  private readonly unwritten = new Map<string, number>();
  private readonly bursts = new Map<string, Burst>();
  private readonly loading = new Set<string>();
  private readonly listeners = new Map<string, Set<() => void>>();

  constructor(repository: Repository) {
    this.repository = repository;
  }

  get(id: string): LivePart | undefined {
    return this.parts.get(id);
  }

  subscribe(id: string, listener: () => void): () => void {
    const listeners = this.listeners.get(id) ?? new Set();
    this.listeners.set(id, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(id);
    };
  }

  /** Takes in parts that were just read from the database. */
  put(parts: readonly Part[]): void {
    for (const part of parts) this.publish(part.id, part);
  }

  /** Takes in a part that a sheet or form saved, which ends its run of taps. */
  putSaved(part: Part): void {
    if (part.quantity !== this.get(part.id)?.stored.quantity) this.bursts.delete(part.id);
    this.put([part]);
  }

  /** Reads those of the parts that aren't here yet. */
  async load(ids: readonly string[]): Promise<void> {
    const missing = ids.filter((id) => !this.parts.has(id) && !this.loading.has(id));
    if (missing.length === 0) return;
    missing.forEach((id) => this.loading.add(id));
    try {
      this.put(await this.repository.getParts(missing));
    } finally {
      missing.forEach((id) => this.loading.delete(id));
    }
  }

  /** Drops parts that were deleted or changed in bulk. Without a test, it drops them all. */
  forget(test: (part: Part) => boolean = () => true): void {
    for (const [id, { stored }] of this.parts) {
      if (!test(stored)) continue;
      this.parts.delete(id);
      this.bursts.delete(id);
      this.notify(id);
    }
  }

  /**
   * Shows the tap at once and writes it. If the write fails, the number goes back and the
   * promise rejects. At a bound it does nothing and gives null.
   */
  tap(id: string, step: Step): Promise<void> | null {
    const live = this.get(id);
    if (!live || quantityAfter(live.quantity, step).problem) return null;
    const written = this.repository.tapQuantity(id, step);
    const burst = this.extendBurst(id);
    burst.net += step;
    this.addUnwritten(id, step);
    this.publish(id);
    return written.then(
      (updatedAt) => {
        const before = this.get(id)?.stored;
        this.addUnwritten(id, -step);
        this.publish(id, before && { ...before, quantity: before.quantity + step, updatedAt });
      },
      (error: unknown) => {
        burst.net -= step;
        this.addUnwritten(id, -step);
        this.publish(id);
        throw error;
      },
    );
  }

  private extendBurst(id: string): Burst {
    const burst = this.bursts.get(id) ?? { net: 0 };
    this.bursts.set(id, burst);
    clearTimeout(burst.timer);
    burst.timer = setTimeout(() => {
      if (this.bursts.get(id) !== burst) return;
      this.bursts.delete(id);
      this.publish(id);
    }, TAP_WINDOW_MS);
    return burst;
  }

  private addUnwritten(id: string, delta: number): void {
    this.unwritten.set(id, (this.unwritten.get(id) ?? 0) + delta);
  }

  private publish(id: string, stored = this.get(id)?.stored): void {
    if (!stored) return;
    const quantity = stored.quantity + (this.unwritten.get(id) ?? 0);
    const next = { stored, quantity, tapNet: this.bursts.get(id)?.net ?? 0 };
    if (isEqual(next, this.get(id))) return;
    this.parts.set(id, next);
    this.notify(id);
  }

  private notify(id: string): void {
    this.listeners.get(id)?.forEach((listener) => listener());
  }
}
