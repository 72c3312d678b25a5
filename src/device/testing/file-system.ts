/** expo-file-system in memory, as strict as it is on a phone. */
export const disk = {
  files: new Map<string, string>(),
  folders: new Set<string>(),
  isFull: false,

  reset() {
    disk.files.clear();
    disk.folders = new Set(Object.values(Paths));
    disk.isFull = false;
  },
};

export const Paths = { document: "file:///documents", cache: "file:///cache" };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map(part => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  requireFolder() {
    const folder = this.uri.slice(0, this.uri.lastIndexOf("/"));
    if (!disk.folders.has(folder)) throw new Error(`${folder} does not exist`);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  async text() {
    const text = disk.files.get(this.uri);
    if (text === undefined) throw new Error(`${this.uri} does not exist`);
    return text;
  }

  write(text: string) {
    this.requireFolder();
    disk.files.set(this.uri, disk.isFull ? text.slice(0, text.length / 2) : text);
    if (disk.isFull) throw new Error("No space left on device");
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(target: File, { overwrite = false } = {}) {
    target.requireFolder();
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);

    disk.files.delete(target.uri);
    await new Promise(resolve => setTimeout(resolve));

    disk.files.set(target.uri, await this.text());
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);

    const uris = [...disk.files.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
    return uris.map(uri => new File(uri));
  }

  delete() {
    this.list().forEach(file => file.delete());
    disk.folders.delete(this.uri);
  }
}
