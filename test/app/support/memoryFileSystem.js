// The part of expo-file-system that the app uses, in memory.

/** File contents by URI. */
export const contentsByUri = new Map();

export const Paths = {
  document: { uri: 'file:///container-1/Documents' },
  cache: { uri: 'file:///container-1/Caches' },
};

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  static async downloadFileAsync(url, destination) {
    destination.write(`content of ${url}`);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri).length;
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async copy(destination) {
    if (!this.exists) throw new Error(`No such file: uri=${this.uri}`);
    destination.write(contentsByUri.get(this.uri));
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }

  async base64() {
    return Buffer.from(contentsByUri.get(this.uri)).toString('base64');
  }

  async bytes() {
    return new Uint8Array(Buffer.from(contentsByUri.get(this.uri)));
  }

  delete() {
    contentsByUri.delete(this.uri);
  }
}
