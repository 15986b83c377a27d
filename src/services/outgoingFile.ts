export interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  pieces: Uint8Array[];
}

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};
