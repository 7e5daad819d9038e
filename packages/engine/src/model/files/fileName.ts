const FALLBACK_BASE_NAME = 'Atrio';
/** Control characters, and those that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[^ -~\u00a0-\uffff]|[\\/:*?"<>|%#^`{}[\]]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
/** The limit of Android's file systems, in UTF-8. */
const MAX_FILE_NAME_BYTES = 255;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text];
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns a file name for the user's text `title` that is valid on phones and on the computers that receive it. */
export function createFileName(title: string, extension: string): string {
  const baseName = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  const safeName = WINDOWS_DEVICE_NAME.test(baseName) ? `${FALLBACK_BASE_NAME} ${baseName}` : baseName;
  const suffix = `.${extension}`;
  return truncateToBytes(safeName || FALLBACK_BASE_NAME, MAX_FILE_NAME_BYTES - suffix.length) + suffix;
}
