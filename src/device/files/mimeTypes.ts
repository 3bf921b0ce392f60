const TYPES: Partial<Record<string, string>> = {
  csv: 'text/csv',
  gif: 'image/gif',
  heic: 'image/heic',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  json: 'application/json',
  m4v: 'video/x-m4v',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
  webm: 'video/webm',
  webp: 'image/webp',
};

/** The type that goes with a file name's extension, for those that the app makes or imports. */
export const mimeTypeOf = (fileName: string): string | undefined => TYPES[fileName.split('.').pop()!.toLowerCase()];
