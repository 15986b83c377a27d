const HEAD_BYTES = 2048;

const SIGNATURES = [
  ['workbook', /^(PK\x03\x04|\xd0\xcf\x11\xe0)/],
  ['binary', /^(%PDF-|\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF)|\0\0\0/],
] as const;

export type FileKind = 'empty' | 'json' | 'table' | 'workbook' | 'binary' | 'text';

/** What a picked file looks like, so that a wrong one gets the right advice. */
export function fileKindOf(bytes: Uint8Array): FileKind {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  const signed = SIGNATURES.find(([, signature]) => signature.test(head));
  if (signed) return signed[0];
  // Past a byte order mark, and the NULs of UTF-16.
  const text = head.replace(/^[\xef\xbb\xbf\xfe\xff\s\0]+/, '');
  if (text === '') return 'empty';
  if (/^\{|"schemaVersion"\s*:/.test(text)) return 'json';
  return /^[^[<][^]*[,;\t]/.test(text) ? 'table' : 'text';
}
