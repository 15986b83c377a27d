export interface OutgoingFile {
  name: string;
  type: keyof typeof MIME_TYPES;
  pieces: Uint8Array[];
}

export const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

export interface Sharing {
  /** True only when the file is known to have gone somewhere. It may never be answered. */
  isKept: Promise<boolean>;
}
