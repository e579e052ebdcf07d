import { normalizeSearchText } from '../search';

// Appearance, aroma and palate are stored as free text. A descriptor is a comma-separated segment
// of that text, and these functions leave all other segments exactly as they were written.

export function hasDescriptor(text: string, descriptor: string): boolean {
  return text.split(',').some(segment => isSameDescriptor(segment, descriptor));
}

/** Appends `descriptor`, or removes it when present. It replaces any of `alternatives`. */
export function toggleDescriptor(
  text: string,
  descriptor: string,
  alternatives: string[] = [],
): string {
  if (hasDescriptor(text, descriptor)) return removeDescriptors(text, [descriptor]);
  const remainingText = removeDescriptors(text, alternatives).replace(/[\s,]+$/, '');
  return remainingText === '' ? descriptor : `${remainingText}, ${descriptor}`;
}

function removeDescriptors(text: string, descriptors: string[]): string {
  return text
    .split(',')
    .filter(segment => !descriptors.some(descriptor => isSameDescriptor(segment, descriptor)))
    .join(',')
    .trimStart();
}

function isSameDescriptor(segment: string, descriptor: string): boolean {
  return normalizeSearchText(segment).trim() === normalizeSearchText(descriptor);
}
