// The part of expo-file-system that the app calls, in memory.

/** Each file's content by its URI, for a test to read or to fill. */
const files = new Map();

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  create() {}
}

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return Buffer.from(files.get(this.uri)).length;
  }
  create() {
    files.set(this.uri, "");
  }
  write(content) {
    files.set(this.uri, content);
  }
  delete() {
    files.delete(this.uri);
  }
  async bytes() {
    return new Uint8Array(Buffer.from(files.get(this.uri)));
  }
}

module.exports = { files, Directory, File, Paths: { cache: new Directory("file:///cache") } };
