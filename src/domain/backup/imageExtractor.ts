/** A quote inside a JSON string is escaped, so a user's text never matches. */
const IMAGE_KEY_PATTERN = /"base64"\s*:\s*"/;

/** The unmatched tail that is retained, because a chunk can end inside the key. */
const TAIL_LENGTH = 1024;

export interface ExtractedImage {
  /** The string that replaces the image data in the manifest. */
  token: string;
  /** The content of the JSON string, with its escapes. */
  literal: string;
}

export interface ImageExtractor {
  /** Consumes the next chunk, and returns the manifest text and the images that it completes. */
  extractChunk(chunk: string, isLast: boolean): { manifestText: string; images: ExtractedImage[] };
  /** Returns the length of the incomplete image data held so far. */
  getPendingLength(): number;
}

/**
 * Splits backup JSON into its `"base64"` values and the remaining manifest. It does not validate:
 * a truncated or malformed file yields a manifest that `JSON.parse` rejects.
 */
export function createImageExtractor(): ImageExtractor {
  let tail = '';
  let pendingLiteral: string | null = null;
  let imageCount = 0;

  return {
    getPendingLength: () => pendingLiteral?.length ?? 0,
    extractChunk: (chunk, isLast) => {
      const images: ExtractedImage[] = [];
      let manifestText = '';
      let text = tail + chunk;
      tail = '';

      while (text !== '') {
        if (pendingLiteral === null) {
          const key = IMAGE_KEY_PATTERN.exec(text);
          if (!key) {
            tail = isLast ? '' : text.slice(-TAIL_LENGTH);
            manifestText += text.slice(0, text.length - tail.length);
            break;
          }
          const valueIndex = key.index + key[0].length;
          manifestText += text.slice(0, valueIndex);
          text = text.slice(valueIndex);
          pendingLiteral = '';
        }

        const quoteIndex = text.indexOf('"');
        if (quoteIndex === -1) {
          pendingLiteral += text;
          break;
        }
        const token = `image-${imageCount}`;
        imageCount += 1;
        images.push({ token, literal: pendingLiteral + text.slice(0, quoteIndex) });
        manifestText += `${token}"`;
        text = text.slice(quoteIndex + 1);
        pendingLiteral = null;
      }
      return { manifestText, images };
    },
  };
}
