import { posix } from 'node:path';

/** The part of expo-file-system that the app uses, in memory. A folder's content is null. */
export const disk = new Map<string, string | null>();

type Place = string | { uri: string };
const join = (first: Place, ...rest: string[]) =>
  [typeof first === 'string' ? first : first.uri, ...rest.map(encodeURI)].join('/');

class Entry {
  uri: string;
  constructor(first: Place, ...rest: string[]) {
    this.uri = join(first, ...rest);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get name() {
    return decodeURI(posix.basename(this.uri));
  }
  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }
  get within() {
    return [...disk].filter(([uri]) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  delete() {
    if (!this.exists) throw new Error('It does not exist');
    for (const [uri] of this.within) disk.delete(uri);
  }
  async copy(to: Entry) {
    const target = to instanceof Directory && to.exists ? new Entry(to, this.name) : to;
    if (!this.exists || target.exists || !target.parentDirectory.exists)
      throw new Error('It cannot be copied');
    for (const [uri, content] of this.within) disk.set(uri.replace(this.uri, target.uri), content);
  }
  async move(to: Entry) {
    await this.copy(to);
    this.delete();
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  async write(text: string, { append = false } = {}) {
    if (!this.parentDirectory.exists) throw new Error('Its folder does not exist');
    disk.set(this.uri, (append ? disk.get(this.uri) : '') + text);
  }
  async digest() {
    return disk.get(this.uri);
  }
  async canPreview() {
    return true;
  }
  async preview() {}
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();
  create() {
    disk.set(this.uri, null);
  }
  list() {
    return [...disk.keys()]
      .filter((uri) => posix.dirname(uri) === this.uri)
      .map((uri) => new File(uri));
  }
  info() {
    return { files: this.list().map(({ name }) => name) };
  }
}

export const Paths = {
  document: new Directory('file:///my%20app/documents'),
  cache: new Directory('file:///my%20app/cache'),
  join,
  info: (uri: string) => ({ exists: disk.has(uri), isDirectory: disk.get(uri) === null }),
};
