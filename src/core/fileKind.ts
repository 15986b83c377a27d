const HEAD_BYTES = 4096;
/** A zip file lists its contents at its end. */
const TAIL_BYTES = 16_384;

const CONTAINER = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
/** What Excel, old Excel, Numbers and OpenDocument name inside one. */
const WORKBOOK =
  /xl\/(workbook|worksheets)|W\0o\0r\0k\0b\0o\0o\0k|Index\/Tables|opendocument\.spreadsheet/;
const BINARY = /^(%PDF-|\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF|\x1f\x8b)|\0\0\0/;
const MARKUP = /^(<(!doctype|!--|\?xml|html|head|body|meta|table|div|svg)|\{\\rtf)/i;
const JSON_START = /^(\{\s*("|\}|$)|\[\s*[[{"\]])|"schemaVersion"\s*:/;

export type FileKind = 'empty' | 'backup' | 'json' | 'table' | 'workbook' | 'text' | 'other';

/** What a picked file looks like, so that a wrong one gets the right advice. */
export function fileKindOf(bytes: Uint8Array): FileKind {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  const ends = head + String.fromCharCode(...bytes.subarray(-TAIL_BYTES));
  if (CONTAINER.test(head)) return WORKBOOK.test(ends) ? 'workbook' : 'other';
  if (BINARY.test(head)) return 'other';
  // Without a byte order mark, or the NULs of UTF-16.
  const text = head.replace(/^[\xef\xbb\xbf\xfe\xff\s\0]+|\0/g, '');
  if (text === '') return 'empty';
  if (MARKUP.test(text)) return 'other';
  if (!JSON_START.test(text)) return /[,;\t]/.test(text) ? 'table' : 'text';
  return /"schemaVersion"/.test(ends) && /"(parts|movements|defaultSort)"/.test(ends)
    ? 'backup'
    : 'json';
}
