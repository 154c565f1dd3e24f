/** An in-memory react-native-fs that rejects where the library does. A null value is a directory. */
export const entries = new Map<string, string | null>();

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

function getEntry(path: string): Promise<string | null> {
  const entry = entries.get(path);
  return entry === undefined
    ? Promise.reject(new Error(`ENOENT: ${path}`))
    : Promise.resolve(entry);
}

function listChildPaths(directory: string): string[] {
  return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
}

export const exists = (path: string) => Promise.resolve(entries.has(path));
export const mkdir = jest.fn((path: string) => Promise.resolve(entries.set(path, null)));
export const readFile = jest.fn(getEntry);
export const stat = async (path: string) => ({ size: (await getEntry(path))?.length ?? 0 });

export async function writeFile(path: string, content: string | null) {
  await getEntry(path.slice(0, path.lastIndexOf('/')));
  entries.set(path, content);
}

export async function readdir(directory: string) {
  await getEntry(directory);
  return listChildPaths(directory).map(path => path.slice(directory.length + 1));
}

export async function unlink(path: string) {
  await getEntry(path);
  [path, ...listChildPaths(path)].forEach(deletedPath => entries.delete(deletedPath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  await writeFile(destinationPath, await getEntry(sourcePath));
  entries.delete(sourcePath);
}
