// Writes to a database file until it is killed. Usage: crashWriter.ts FILE SEED
// Before each write it prints the state that the write will lead to, and "done" after it.
import { writeSync } from 'node:fs';

import { canUndo } from '@/core/ledger';
import type { Part } from '@/core/types';

import { openFileRepository } from './fileStorage';
import { partInput, sampleBackup, seededRandom } from './sampleData';

type Stock = Record<string, number>;

const stockOf = (parts: Part[]): Stock =>
  Object.fromEntries(parts.map(({ name, quantity }) => [name, quantity]));

async function main(path: string, seed: number): Promise<void> {
  const random = seededRandom(seed);
  const repository = openFileRepository(path);
  let { parts } = await repository.exportAll();

  async function write(kind: string, after: Part[], task: () => Promise<unknown>): Promise<void> {
    writeSync(3, `${JSON.stringify({ kind, stock: stockOf(after) })}\n`);
    await task();
    writeSync(3, 'done\n');
  }

  for (let turn = 0; ; turn++) {
    const part = parts[random(parts.length)];
    const others = parts.filter((other) => other !== part);
    const choice = random(40);
    if (!part || choice === 0) {
      const backup = sampleBackup({ parts: 40, movementsPerPart: 40, seed: seed + turn });
      parts = backup.parts;
      await write('import', parts, () => repository.importAll(backup));
    } else if (choice < 4) {
      const input = partInput(`New ${seed}-${turn}`, 5);
      await write('create', [...parts, { ...part, name: input.name, quantity: 5 }], async () => {
        parts.push((await repository.savePart(input)).part);
      });
    } else if (choice < 7) {
      parts = others;
      await write('delete', parts, () => repository.deletePart(part.id));
    } else if (choice < 12) {
      part.quantity = random(500);
      await write('count', parts, () => repository.countStock(part.id, part.quantity, null));
    } else if (choice < 17) {
      const [newest] = (await repository.readHistory(part.id)).movements;
      if (!newest || !canUndo(newest)) continue;
      part.quantity -= newest.delta;
      await write('undo', parts, () => repository.undoMovement(newest));
    } else if (choice < 25) {
      part.quantity += 7;
      await write('adjust', parts, () => repository.adjustQuantity(part.id, 7, 'replenish', null));
    } else {
      const step = part.quantity > 0 && random(2) ? -1 : 1;
      part.quantity += step;
      await write('tap', parts, () => repository.tapQuantity(part.id, step));
    }
  }
}

void main(process.argv[2] ?? '', Number(process.argv[3]));
