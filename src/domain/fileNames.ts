/** At 4 UTF-8 bytes for each code point, the name stays under the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Demijohn';

/**
 * Matches control and text-direction characters, characters that iOS, Android or Windows forbid in a
 * file name, and `#` and `%`, which change the meaning of a `file://` URI.
 */
const UNSAFE_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%]/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a bare file name made of the user's `title` and `extension`, which has no leading dot. */
export function createExportFileName(title: string, extension: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');

  if (WINDOWS_DEVICE_NAME_PATTERN.test(baseName)) return `_${baseName}.${extension}`;
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
