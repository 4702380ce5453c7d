import { Platform } from 'react-native';

// A model of the parts of expo-file-system that the app uses, as the current platform behaves.

const IS_ANDROID = Platform.OS === 'android';

export const PICKED_DIRECTORY_URI = IS_ANDROID ? 'content://provider/tree' : 'file:///picked';

export const fileSystem = {
  /** Maps a URI to the text of its file. */
  files: new Map(),
  /** The number of further changes that succeed. All later ones throw. */
  remainingChangeCount: Infinity,
};

function applyChange(changeFiles) {
  fileSystem.remainingChangeCount -= 1;
  if (fileSystem.remainingChangeCount < 0) throw new Error('Simulated file system failure');
  changeFiles(fileSystem.files);
}

export const Paths = { document: 'file:///documents' };

export class File {
  static pickFileAsync = jest.fn();

  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get exists() {
    return fileSystem.files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(fileSystem.files.get(this.uri) ?? '');
  }

  async text() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return fileSystem.files.get(this.uri);
  }

  /** Truncates the file first, so it is not atomic. */
  async write(text) {
    if (!this.exists && this.uri.startsWith('content:')) {
      throw new Error(`${this.uri} must be created by Directory.createFile`);
    }
    applyChange((files) => files.set(this.uri, ''));
    applyChange((files) => files.set(this.uri, text));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    applyChange((files) => files.delete(this.uri));
  }

  /** Deletes an existing destination in a separate step, and changes the URI of this object. */
  async move(destination, { overwrite = false } = {}) {
    const text = await this.text();
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
    applyChange((files) => files.set(destination.uri, text).delete(this.uri));
    this.uri = destination.uri;
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn(async () => new Directory());

  /** If name exists, iOS throws and an Android provider chooses another name. */
  createFile(name) {
    const file = new File(PICKED_DIRECTORY_URI, name);
    if (file.exists && IS_ANDROID) return this.createFile(`${name} (1)`);
    if (file.exists) throw new Error(`${file.uri} already exists`);
    applyChange((files) => files.set(file.uri, ''));
    return file;
  }
}
