interface AlbumPlace {
  disc: number | null;
  track: number | null;
}

const areAllDifferent = (values: unknown[]): boolean =>
  !values.includes(undefined) && new Set(values).size === values.length;

/** As people count: "2" before "10", whatever the case or accents. */
export const naturalOrder = (): Intl.Collator['compare'] =>
  new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;

/**
 * Files that were picked together: by track number if each has its own, and otherwise by folder and name. Numbers
 * that lead the names come first, since a numbered playlist's songs keep the tags of their albums.
 */
export async function inPlayingOrder<File extends { name: string; folder?: string }>(
  files: File[],
  readPlace: (file: File) => Promise<AlbumPlace>,
): Promise<File[]> {
  const compare = naturalOrder();
  const stemOf = ({ name }: File): string => name.replace(/\.\w+$/, '');
  const byName = [...files].sort(
    (a, b) => compare(a.folder ?? '', b.folder ?? '') || compare(stemOf(a), stemOf(b)),
  );
  if (files.length < 2 || areAllDifferent(files.map(({ name }) => /^\d+/.exec(name)?.[0]))) return byName;

  const placed: { file: File; disc: number; track: number }[] = [];
  for (const file of byName) {
    const { disc, track } = await readPlace(file);
    if (track === null) return byName;
    placed.push({ file, disc: disc ?? 1, track });
  }
  if (!areAllDifferent(placed.map(({ disc, track }) => `${disc} ${track}`))) return byName;
  return placed.sort((a, b) => a.disc - b.disc || a.track - b.track).map(({ file }) => file);
}
