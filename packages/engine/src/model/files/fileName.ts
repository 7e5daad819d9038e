const FALLBACK_BASE_NAME = 'Atrio';
/** Control characters, and those that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[^ -~\u00a0-\uffff]|[\\/:*?"<>|%#^`{}[\]]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a file name for the user's text `title` that is valid on phones and on the computers that receive it. */
export function createFileName(title: string, extension: string): string {
  const baseName = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  if (WINDOWS_DEVICE_NAME.test(baseName)) return `${FALLBACK_BASE_NAME} ${baseName}.${extension}`;
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
