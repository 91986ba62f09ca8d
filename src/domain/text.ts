/** Cuts text to a length without leaving half of an emoji at the end. */
export const shorten = (text: string, length: number): string =>
  text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
