import { applyMove, type Move } from '@/core/ordering';
import type { Option, OptionInput, OptionKind } from '@/core/types';
import type { Catalog, WithOptions } from '@/repositories/repository';

import { choiceMerged } from './querySlice';
import type { ShownData } from './shownData';

/** Changes to the categories, colours and sizes. */
export class OptionWrites {
  private readonly data: ShownData;

  constructor(data: ShownData) {
    this.data = data;
  }

  create(kind: OptionKind, input: OptionInput): Promise<Option> {
    return this.write(this.data.repository.createOption(kind, input));
  }

  /** Gives the option that has this label already, if there is one. */
  ensure(kind: OptionKind, input: OptionInput): Promise<Option> {
    return this.write(this.data.repository.ensureOption(kind, input));
  }

  update(id: string, input: OptionInput): Promise<Option> {
    return this.write(this.data.repository.updateOption(id, input));
  }

  /** Gives the number of the heir's parts that are then the same as another. */
  async merge(option: Option, heirId: string, hex?: string): Promise<number> {
    const { data } = this;
    const merged = await data.write(
      data.repository.mergeOption(option.id, heirId, hex),
      ({ options }) => {
        this.replaceInParts(option, heirId);
        data.query.dispatch(choiceMerged({ id: option.id, kind: option.kind, heirId }));
        data.setCatalog({ options });
      },
    );
    return merged.sameParts;
  }

  delete(option: Option): Promise<void> {
    const { data } = this;
    return data.write(data.repository.deleteOption(option.id), () => {
      this.replaceInParts(option, null);
      data.catalog.update((old) => ({
        ...old,
        options: old.options.filter(({ id }) => id !== option.id),
      }));
    });
  }

  move(move: Move): Promise<void> {
    const { data } = this;
    const moved = (old: Catalog): Catalog => {
      const byId = new Map(old.options.map((option) => [option.id, option]));
      return {
        ...old,
        options: applyMove([...byId.keys()], move).flatMap((id) => byId.get(id) ?? []),
      };
    };
    return data.write(data.catalog.attempt(data.repository.reorderOption(move), moved));
  }

  private async write(written: Promise<WithOptions<{ option: Option }>>): Promise<Option> {
    const { option } = await this.data.write(written, ({ options }) =>
      this.data.setCatalog({ options }),
    );
    return option;
  }

  private replaceInParts({ id, kind }: Option, heirId: string | null): void {
    const field = `${kind}Id` as const;
    this.data.cache.updateAll((part) => (part[field] === id ? { ...part, [field]: heirId } : part));
  }
}
