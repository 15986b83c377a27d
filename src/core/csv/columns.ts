// Which column of a spreadsheet feeds which field.
import { fold } from '../folding';
import type { CsvPart } from '../types';

export type CsvField = keyof CsvPart;

/** In the order of the export's columns. The compiler wants every field of a part here. */
export const CSV_FIELDS = Object.keys({
  name: true,
  category: true,
  color: true,
  size: true,
  quantity: true,
  note: true,
  unit: true,
} satisfies Record<CsvField, true>) as CsvField[];

export const ENCODINGS = ['shift_jis', 'windows-1252', 'utf-16'] as const;
export type Encoding = (typeof ENCODINGS)[number] | 'utf-8';

/** A row that isn't empty. Its number is the one that a spreadsheet shows. */
export interface CsvRow {
  number: number;
  cells: string[];
}

export type Columns = Partial<Record<CsvField, number>>;

export interface CsvLayout {
  /** The header's place among the rows, or -1 without one. Rows above it are titles. */
  header: number;
  columns: Columns;
}

/** How far down a header is looked for. */
export const HEADER_DEPTH = 30;
const LONGEST_HEADING = 40;

/** Best first: a sheet with both "Name" and "Item" means the first. */
const HEADINGS: Record<CsvField, string> = {
  name: 'name partname itemname productname パーツ名 品名 商品名 部品名 材料名 名前 名称 item part product bead パーツ 品目 description',
  category: 'category カテゴリ カテゴリー カテゴリ名 分類 種類 種別 type kind group',
  color: 'color colour colorname colourname 色 色名 カラー',
  size: 'size サイズ サイズ名 寸法 大きさ',
  quantity: 'quantity 在庫数 qty stock instock onhand 在庫 残数 数量 個数 count amount pcs 数',
  unit: 'unit 単位',
  note: 'note memo メモ 備考 comment remark コメント',
};

/** Without case, width, a unit in brackets, punctuation or a plural s. */
function headingKey(cell: string): string {
  return fold(cell.trim().slice(0, LONGEST_HEADING))
    .replace(/[([].*[)\]]|[ _.:*'・-]/g, '')
    .replace(/s$/, '');
}

const HEADING_KEYS = CSV_FIELDS.map(
  (field) => [field, HEADINGS[field].split(' ').map(headingKey)] as const,
);

function columnsOf(cells: string[]): Columns {
  const keys = cells.map(headingKey);
  return Object.fromEntries(
    HEADING_KEYS.flatMap(([field, known]) => {
      const heading = known.find((key) => keys.includes(key));
      return heading === undefined ? [] : [[field, keys.indexOf(heading)]];
    }),
  );
}

/** The first of the top rows that names the most fields. Without one, names are in column A. */
export function findLayout(rows: CsvRow[]): CsvLayout {
  let best: CsvLayout = { header: -1, columns: { name: 0 } };
  let mostFields = 0;
  rows.slice(0, HEADER_DEPTH).forEach(({ cells }, header) => {
    const columns = columnsOf(cells);
    const fields = Object.keys(columns).length;
    // Further down, a lone "Beads" or "Stock" is someone's data.
    const isHeader = fields > 1 || (header === 0 && cells.length === 1);
    if (!isHeader || fields <= mostFields) return;
    [best, mostFields] = [{ header, columns }, fields];
  });
  return best;
}
