// The preview's lines: the rows with a reason first, under a line for each reason.
import groupBy from 'lodash/groupBy';

import type { PlannedRow, RowReason } from '@/core/csv/plan';

/** In the order that they are shown, with whether their rows start ticked. */
const GROUPS = {
  split: false,
  namesake: false,
  same: false,
  nameOnly: false,
  total: false,
  repeat: true,
  broken: false,
  header: false,
  underHeader: false,
  aboveHeader: false,
  plain: true,
} satisfies Record<RowReason | 'plain', boolean>;

export interface RowGroup {
  group: keyof typeof GROUPS;
  rows: PlannedRow[];
}

export type PreviewItem = RowGroup | PlannedRow;

export const startsTicked = ({ reason }: PlannedRow): boolean => GROUPS[reason ?? 'plain'];

export function previewItems(planned: PlannedRow[]): PreviewItem[] {
  const byGroup = groupBy(planned, ({ reason }) => reason ?? 'plain');
  return (Object.keys(GROUPS) as RowGroup['group'][]).flatMap((group) => {
    const rows = byGroup[group];
    return rows ? [{ group, rows }, ...rows] : [];
  });
}
