// The part of expo-file-system that the backup adapters use, over a map of file sizes, with its errors.

export const DOCUMENT_URI = 'file:///data/App%20Files/';
export const sizesByUri = new Map<string, number>();

function joinUri(parts) {
  return parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(...parts) {
    this.uri = `${joinUri(parts)}/`;
  }

  get exists() {
    return [...sizesByUri.keys()].some((uri) => uri.startsWith(this.uri));
  }

  list() {
    if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
    return [...sizesByUri.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => uri.slice(this.uri.length).split('/'))
      .map(([name, ...descendants]) =>
        descendants.length > 0 ? new Directory(this, name) : new File(this, name),
      );
  }
}

export class File {
  uri: string;

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return sizesByUri.has(this.uri);
  }

  get size() {
    return sizesByUri.get(this.uri) ?? 0;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  async copy(target: File | Directory) {
    const targetFile = target instanceof Directory ? new File(target, this.name) : target;
    if (!this.exists) throw new Error(`file ${this.uri} does not exist`);
    if (targetFile.exists) throw new Error(`file ${targetFile.uri} already exists`);
    sizesByUri.set(targetFile.uri, this.size);
  }

  async move(target: File) {
    await this.copy(target);
    this.delete();
  }

  delete() {
    if (!sizesByUri.delete(this.uri)) throw new Error(`file ${this.uri} does not exist`);
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI) };
