import { naturalOrder, withoutExtension } from '../text/text';

interface AlbumPlace {
  disc: number | null;
  track: number | null;
}

const areAllDifferent = (values: unknown[]): boolean =>
  !values.includes(undefined) && new Set(values).size === values.length;

/**
 * Sorts files by their tags' track numbers if those all differ, and otherwise by folder and name. If every name
 * starts with a different number, the names decide, since a numbered playlist's songs still have their albums'
 * tags.
 */
export async function inPlayingOrder<File extends { name: string; folder?: string }>(
  files: File[],
  readPlace: (file: File) => Promise<AlbumPlace>,
): Promise<File[]> {
  const compare = naturalOrder();
  const byName = [...files].sort(
    (a, b) =>
      compare(a.folder ?? '', b.folder ?? '') || compare(withoutExtension(a.name), withoutExtension(b.name)),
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
