import mapValues from 'lodash/mapValues';

import { directionOf } from '@/core/ledger';
import { SCHEMA_VERSION, UNITS } from '@/core/types';
import type {
  Backup,
  CsvPart,
  Language,
  Movement,
  Option,
  OptionKind,
  Part,
  PartInput,
} from '@/core/types';

import vocabulary from './fixtures/vocabulary.json';

const START = Date.parse('2026-01-01T00:00:00Z');

export function partInput(name: string, quantity = 0, rest: Partial<PartInput> = {}): PartInput {
  return {
    name,
    quantity,
    categoryId: null,
    colorId: null,
    sizeId: null,
    unit: null,
    note: null,
    ...rest,
  };
}

export function labelled(labels: Partial<Record<OptionKind, string>>): Partial<PartInput> {
  return { labelled: mapValues(labels, (label = '') => ({ label, hex: null })) };
}

export function csvPart(name: string, quantity = 0): CsvPart {
  return { name, quantity, category: null, color: null, size: null, unit: null, note: null };
}

/** A seeded source of whole numbers below a bound. */
export function seededRandom(seed: number): (bound: number) => number {
  let state = seed;
  return (bound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
}

interface SampleSize {
  parts: number;
  movementsPerPart?: number;
  colors?: number;
  language?: Language;
  seed?: number;
}

/** A valid backup of any size, in crafters' words. */
export function sampleBackup(size: SampleSize): Backup {
  const { movementsPerPart = 1, colors: colorCount = 25, language = 'en', seed = 1 } = size;
  const random = seededRandom(seed);
  const pick = <T>(items: T[]): T => items[random(items.length)] as T;
  const hex = (length: number): string =>
    Array.from({ length }, () => random(16).toString(16)).join('');
  const uuid = (): string => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
  const minute = (count: number): string => new Date(START + count * 60_000).toISOString();
  const option = (kind: OptionKind, label: string, sortIndex: number, swatch?: string): Option => ({
    id: uuid(),
    kind,
    label,
    hex: swatch ?? null,
    sortIndex,
    createdAt: minute(0),
  });

  const categories = vocabulary.categories.map((words, i) =>
    option('category', words[language], i),
  );
  const sizes = vocabulary.sizes.map((label, i) => option('size', label, i));
  const colors = Array.from({ length: colorCount }, (_, i) => {
    const words = vocabulary.colors[i % vocabulary.colors.length]!;
    const round = Math.floor(i / vocabulary.colors.length);
    return option('color', `${words[language]}${round ? ` ${round + 1}` : ''}`, i, words.hex);
  });

  const movements: Movement[] = [];
  const parts = Array.from({ length: size.parts }, (_, index): Part => {
    const id = uuid();
    const unit = index % 5 === 4 ? (UNITS[index % UNITS.length] ?? null) : null;
    let quantity = 0;
    for (let turn = 0; turn < movementsPerPart; turn++) {
      const delta = quantity > 0 && random(2) ? -1 - random(quantity) : 1 + random(300);
      quantity += delta;
      const reason = turn === 0 ? 'initial' : directionOf(delta);
      const at = minute(index + turn);
      const entry = { delta, reason, note: null, at, quantityAfter: quantity } as const;
      movements.push({ id: uuid(), partId: id, ...entry, unit, convertedFrom: null });
    }
    return {
      id,
      name: `${pick(vocabulary.names)} #${index + 1}`,
      categoryId: pick(categories).id,
      colorId: random(10) ? pick(colors).id : null,
      sizeId: pick(sizes).id,
      quantity,
      unit,
      note: null,
      customIndex: index + 1,
      createdAt: minute(index),
      updatedAt: minute(index + random(50_000)),
    };
  });

  return {
    schemaVersion: SCHEMA_VERSION,
    parts,
    options: [...categories, ...colors, ...sizes],
    movements,
    settings: { defaultSort: 'custom', language, schemaVersion: SCHEMA_VERSION },
  };
}

/** A backup without conversions, as its file spells it. */
export function fileText(backup: Backup): string {
  return JSON.stringify(backup).replaceAll(',"convertedFrom":null', '');
}
