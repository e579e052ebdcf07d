import { Buffer } from 'buffer';

// Hermes implements both natively, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(byteString: string): string;

/** Returns a byte string: one character, from U+0000 to U+00FF, for each byte. */
export function decodeBase64(base64: string): string {
  return atob(base64);
}

export function encodeBase64(byteString: string): string {
  return btoa(byteString);
}

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

/** Returns JSON with each non-ASCII character escaped, so the result is also a byte string. */
export function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Parses UTF-8 JSON from a byte string. Returns undefined for malformed UTF-8 or JSON. */
export function parseJsonBytes(byteString: string): unknown {
  try {
    // Buffer decodes in JavaScript, so it receives only the non-ASCII runs.
    return JSON.parse(byteString.replace(/[\x80-\xff]+/g, decodeUtf8).replace(/^\ufeff/, ''));
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Returns the canonical base64 for the content of a JSON string, or null if it is not base64. */
export function parseBase64Literal(literal: string): string | null {
  try {
    // Some JSON writers escape "/" and "+", or wrap lines.
    const hasEscapes = literal.includes('\\');
    const byteString = decodeBase64(hasEscapes ? JSON.parse(`"${literal}"`) : literal);
    if (byteString === '') return null;
    const isCanonical = !hasEscapes && literal.length === getBase64Length(byteString.length);
    return isCanonical ? literal : encodeBase64(byteString);
  } catch {
    return null;
  }
}

function decodeUtf8(byteString: string): string {
  const text = Buffer.from(byteString, 'latin1').toString('utf8');
  if (Buffer.from(text).toString('latin1') !== byteString) throw new SyntaxError('Malformed UTF-8');
  return text;
}
