import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { openFileRepository } from '@/testing/fileStorage';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { seededRandom } from '@/testing/sampleData';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 6);

/** Kills a writer a moment after its first write, and gives what it had logged. */
async function killWriter(folder, seed, delay) {
  const logPath = join(folder, 'log');
  const log = openSync(logPath, 'w');
  const args = ['--import', 'tsx', 'src/testing/crashWriter.ts', join(folder, 'parts.db'), seed];
  const writer = spawn(process.execPath, args, { stdio: ['ignore', 'inherit', 'inherit', log] });
  const exit = once(writer, 'exit');
  while (statSync(logPath).size === 0 && writer.exitCode === null) await pause(5);
  await pause(delay);
  writer.kill('SIGKILL');
  expect(await exit).toEqual([null, 'SIGKILL']);
  closeSync(log);
  return readFileSync(logPath, 'utf8').split('\n').slice(0, -1);
}

test(
  `a writer killed at ${ROUNDS} random moments loses no acknowledged write`,
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'parts-crash-'));
    const random = seededRandom(20270106);
    const interrupted = {};
    let acknowledged = {};
    for (let round = 1; round <= ROUNDS; round++) {
      let underWay = null;
      for (const line of await killWriter(folder, round * 100_000, random(150))) {
        if (line === 'done') acknowledged = underWay.stock;
        underWay = line === 'done' ? null : JSON.parse(line);
      }
      const kind = underWay?.kind ?? 'nothing';
      interrupted[kind] = (interrupted[kind] ?? 0) + 1;

      let raw;
      const repository = openFileRepository(join(folder, 'parts.db'), (db) => (raw = db));
      const backup = await repository.exportAll();
      expect(raw.pragma('integrity_check', { simple: true })).toBe('ok');
      expect(ledgerFaults(backup)).toEqual([]);
      const stock = Object.fromEntries(backup.parts.map(({ name, quantity }) => [name, quantity]));
      expect([acknowledged, underWay?.stock]).toContainEqual(stock);
      acknowledged = stock;
      await repository.close();
    }
    rmSync(folder, { recursive: true });
    if (process.env.CRASH_ROUNDS) console.log('Interrupted:', interrupted);
  },
  ROUNDS * 20_000,
);
