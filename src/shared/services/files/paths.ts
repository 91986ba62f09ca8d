const RELATIVE_PATH = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Paths also arrive in backups and sync records, so none may lead out of app storage. */
export function checkedPath(path: string): string {
  if (!RELATIVE_PATH.test(path)) throw new Error(`Not a path in app storage: ${path}`);
  return path;
}

export function isDirectlyInside(folder: string, path: string): boolean {
  return path.startsWith(`${folder}/`) && !path.includes('/', folder.length + 1);
}
