import isEqual from 'lodash/isEqual';

import { quantityAfter, TAP_WINDOW_MS, type Step } from '@/core/ledger';
import type { Part } from '@/core/types';
import type { Repository } from '@/repositories/repository';

import { Shown } from './shown';

export interface LivePart extends Part {
  /** The net of the taps that are merging now. */
  tapNet: number;
}

/** The parts that screens have read. Each is watched by itself, so a tap renders one row. */
export class PartCache {
  private readonly repository: Repository;
  private readonly parts = new Map<string, Shown<LivePart | undefined>>();
  private readonly loading = new Set<string>();
  private readonly tapTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(repository: Repository) {
    this.repository = repository;
  }

  of(id: string): Shown<LivePart | undefined> {
    const part = this.parts.get(id) ?? new Shown<LivePart | undefined>(undefined);
    this.parts.set(id, part);
    return part;
  }

  /** Takes in parts as the database has just given them. */
  put(parts: readonly Part[]): void {
    for (const part of parts) {
      this.of(part.id).update((old) => {
        // Any other change of stock ends a run of taps.
        const live = { ...part, tapNet: old?.quantity === part.quantity ? old.tapNet : 0 };
        return isEqual(live, old) ? old : live;
      });
    }
  }

  updateAll(change: (part: LivePart) => LivePart): void {
    for (const part of this.parts.values()) part.update((old) => old && change(old));
  }

  /** Reads those of the parts that aren't here yet. */
  async load(ids: readonly string[]): Promise<void> {
    const missing = ids.filter((id) => !this.of(id).get() && !this.loading.has(id));
    if (missing.length === 0) return;
    missing.forEach((id) => this.loading.add(id));
    try {
      this.put(await this.repository.getParts(missing));
    } finally {
      missing.forEach((id) => this.loading.delete(id));
    }
  }

  forget(ids: readonly string[] = [...this.parts.keys()]): void {
    for (const id of ids) {
      this.parts.get(id)?.update(() => undefined);
      this.parts.delete(id);
    }
  }

  tap(id: string, step: Step): Promise<void> {
    const part = this.of(id);
    const endRun = (): void => {
      this.tapTimers.delete(id);
      part.update((old) => old && { ...old, tapNet: 0 });
    };
    clearTimeout(this.tapTimers.get(id));
    this.tapTimers.set(id, setTimeout(endRun, TAP_WINDOW_MS));
    return part.attempt(
      this.repository.tapQuantity(id, step),
      (old) => {
        // As the database will, should an earlier tap fail and leave no room for this one.
        const quantity = old && quantityAfter(old.quantity, step).value;
        return old && quantity !== undefined
          ? { ...old, quantity, tapNet: old.tapNet + step }
          : old;
      },
      // The window may have closed while this was being written.
      (tapped, updatedAt) =>
        tapped && { ...tapped, updatedAt, tapNet: this.tapTimers.has(id) ? tapped.tapNet : 0 },
    );
  }
}
