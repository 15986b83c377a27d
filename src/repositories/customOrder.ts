import { applyMove, indexBetween, type Move } from '@/core/ordering';
import { firstValue, type Sql } from '@/db/connection';

import { ORDERS, requirePart } from './partQueries';
import { renumber } from './tables';

async function customIds(sql: Sql): Promise<string[]> {
  const inOrder = `SELECT id FROM parts ORDER BY ${ORDERS.custom}`;
  const ids = await firstValue<string>(sql, `SELECT group_concat(id) FROM (${inOrder})`);
  return ids?.split(',') ?? [];
}

/** The index for a new part, above all the others. */
export async function topIndex(sql: Sql): Promise<number> {
  const first = await firstValue<number>(sql, 'SELECT min(customIndex) FROM parts');
  const index = indexBetween(null, first);
  if (index !== null) return index;
  await renumber(sql, 'parts', await customIds(sql));
  return 0;
}

export async function reorderPart(sql: Sql, move: Move): Promise<void> {
  await requirePart(sql, move.id);
  const above = move.afterId === null ? null : (await requirePart(sql, move.afterId)).customIndex;
  // ">=" so that parts tied on an index, as in an edited backup, count as having no gap.
  const below = await firstValue<number>(
    sql,
    `SELECT customIndex FROM parts
     WHERE customIndex >= ifnull(?, -1e999) AND id NOT IN (?, ?) ORDER BY customIndex LIMIT 1`,
    [above, move.id, move.afterId ?? move.id],
  );
  const index = indexBetween(above, below);
  if (index === null) {
    await renumber(sql, 'parts', applyMove(await customIds(sql), move));
  } else {
    await sql.change('UPDATE parts SET customIndex = ? WHERE id = ?', [index, move.id]);
  }
}
