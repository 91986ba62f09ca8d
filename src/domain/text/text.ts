/** Cuts text to a length without leaving half of an emoji at the end. */
export const shorten = (text: string, length: number): string =>
  text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');

/** Appends the suffix, and shortens the text if both would not fit in `length`. */
export const withSuffix = (text: string, suffix: string, length: number): string =>
  shorten(text, length - suffix.length).trimEnd() + suffix;

export const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Whether the text holds every word of the query, whatever their case, accents and apostrophes. */
export function matchesSearch(query: string, text: string): boolean {
  const searched = plain(text);
  return plain(query)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}

/** Natural sort order: "2" before "10", ignoring case and accents. */
export const naturalOrder = (): Intl.Collator['compare'] =>
  new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;

/** Spaces, control and formatting characters, fillers, selectors, and the blanks of Braille and music. */
const BLANK = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]*$/u;

export const isVisible = (text: string): boolean => !BLANK.test(text);

export const withoutExtension = (fileName: string): string => fileName.replace(/\.\w+$/, '');
