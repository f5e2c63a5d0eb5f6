// An in-memory @dr.pogodin/react-native-fs with the library's iOS paths and rejections.

export const DocumentDirectoryPath = '/var/mobile/Lunula/Documents';
export const CachesDirectoryPath = '/var/mobile/Lunula/Library/Caches';
export const TemporaryDirectoryPath = '/private/var/mobile/Lunula/tmp/';
export const ExternalCachesDirectoryPath = '';

/** Base64 content by path. */
export const files = new Map<string, string>();
const directories = new Set<string>();
let freeSpace = 0;

export function resetFileSystem() {
  files.clear();
  directories.clear();
  freeSpace = 2 ** 30;
}

export function fillDisk() {
  freeSpace = 0;
}

function listPaths(directory: string) {
  return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
}

function readContent(path: string) {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

export const getFSInfo = async () => ({ freeSpace });
export const exists = async (path: string) => files.has(path) || directories.has(path);
export const mkdir = jest.fn(async (path: string) => directories.add(path));
export const copyFileRes = (name: string, path: string) => writeFile(path, `resource ${name}`);
export const copyFile = async (from: string, to: string) => writeFile(to, readContent(from));

export async function writeFile(path: string, content: string) {
  if (freeSpace === 0) {
    files.set(path, '');
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  files.set(path, content);
}

export async function moveFile(from: string, to: string) {
  if (files.has(to)) {
    throw new Error(`An item with the same name already exists: ${to}`);
  }
  files.set(to, readContent(from));
  files.delete(from);
}

export async function readdir(directory: string) {
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: no such directory '${directory}'`);
  }
  return listPaths(directory).map(path => path.slice(directory.length + 1));
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  [path, ...listPaths(path)].forEach(filePath => files.delete(filePath));
  directories.delete(path);
}
