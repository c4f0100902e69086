// expo-file-system, expo-print, expo-sharing and expo-document-picker, over a map of files.
export const device = {
  reset: () =>
    Object.assign(device, {
      /** Text or bytes, by URI. */
      files: new Map(),
      /** Folders that were created. One that holds a file exists as well. */
      folders: new Set(),
      printed: [],
      shared: [],
      picked: null,
      /** The URI that the folder picker gives. Null cancels it. */
      pickedFolder: null,
      printError: null,
      shareError: null,
      sharedTexts: [],
      /** `shared`, `dismissed`, or `abandoned` inside the chosen app. */
      shareOutcome: 'shared',
      bytesRead: 0,
      /** The most bytes that one call has read or written. */
      largestTransfer: 0,
      openHandles: 0,
      freeSpace: 8 * 1024 ** 3,
      /** True, or a function of the URI. A failed write has already emptied its file. */
      failWrites: false,
      /** True, or a function of the URI. */
      failDeletes: false,
    }),
  offer(content, size) {
    device.files.set('picked/diary.json', content);
    device.picked = { uri: 'picked/diary.json', size: size ?? Buffer.byteLength(content) };
  },
  cached: () => [...device.files.keys()].filter((uri) => uri.startsWith('cache/')),
};
device.reset();

const ROOTS = ['cache', 'documents'];

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const nameOf = (uri) => uri.slice(uri.lastIndexOf('/') + 1);
const fails = (rule, uri) => (typeof rule === 'function' ? rule(uri) : rule);
const codedError = (code, message) => Object.assign(new Error(message), { code });

function contentOf(uri) {
  if (!device.files.has(uri)) throw new Error(`${uri}: open failed: ENOENT`);
  return device.files.get(uri);
}

function requireWritable(uri) {
  if (fails(device.failWrites, uri)) throw new Error(`${uri}: write failed: ENOSPC`);
}

function requireDeletable({ uri, exists }) {
  if (!exists) throw codedError('ERR_UNABLE_TO_DELETE', `uri '${uri}' does not exist`);
  if (fails(device.failDeletes, uri))
    throw codedError('ERR_UNABLE_TO_DELETE', `failed to delete '${uri}'`);
}

function requireParent(uri) {
  if (!new Directory(parentOf(uri)).exists) throw new Error(`${uri}: No such file or directory`);
}

function countTransfer(length) {
  device.largestTransfer = Math.max(device.largestTransfer, length);
}

function handOver(buffer) {
  device.bytesRead += buffer.length;
  countTransfer(buffer.length);
  return new Uint8Array(buffer);
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return nameOf(this.uri);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return this.exists ? Buffer.byteLength(contentOf(this.uri)) : null;
  }
  create({ overwrite, intermediates } = {}) {
    if (this.exists && !overwrite) throw codedError('ERR_UNABLE_TO_CREATE', 'it already exists');
    if (!intermediates) requireParent(this.uri);
    requireWritable(this.uri);
    device.files.set(this.uri, '');
  }
  write(content, { append } = {}) {
    if (!this.exists) this.create();
    if (!append) device.files.set(this.uri, '');
    requireWritable(this.uri);
    countTransfer(Buffer.byteLength(content));
    const before = contentOf(this.uri);
    const isText = typeof before === 'string' && typeof content === 'string';
    device.files.set(
      this.uri,
      isText ? before + content : Buffer.concat([Buffer.from(before), Buffer.from(content)]),
    );
  }
  delete() {
    requireDeletable(this);
    device.files.delete(this.uri);
  }
  async copy(target, { overwrite } = {}) {
    const content = contentOf(this.uri);
    target.create({ overwrite });
    device.files.set(target.uri, content);
  }
  moveSync(target, { overwrite } = {}) {
    const content = contentOf(this.uri);
    target.create({ overwrite });
    device.files.set(target.uri, content);
    device.files.delete(this.uri);
    this.uri = target.uri;
  }
  async move(target, options) {
    this.moveSync(target, options);
  }
  textSync() {
    return contentOf(this.uri).toString();
  }
  async text() {
    return this.textSync();
  }
  async bytes() {
    return handOver(Buffer.from(contentOf(this.uri)));
  }
  /** A handle for reading. At the end of the file it gives no bytes. */
  open() {
    const buffer = Buffer.from(contentOf(this.uri));
    let offset = 0;
    device.openHandles += 1;
    return {
      readBytes(length) {
        const bytes = handOver(buffer.subarray(offset, offset + length));
        offset += bytes.length;
        return bytes;
      },
      close() {
        device.openHandles -= 1;
      },
    };
  }
}

class Directory {
  static async pickDirectoryAsync() {
    if (!device.pickedFolder)
      throw codedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
    device.folders.add(device.pickedFolder);
    return new Directory(device.pickedFolder);
  }
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return nameOf(this.uri);
  }
  get inside() {
    const uris = [...device.files.keys(), ...device.folders];
    return uris.filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return ROOTS.includes(this.uri) || device.folders.has(this.uri) || this.inside.length > 0;
  }
  create({ idempotent, intermediates } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw codedError('ERR_UNABLE_TO_CREATE', 'it already exists');
    if (!intermediates) requireParent(this.uri);
    requireWritable(this.uri);
    device.folders.add(this.uri);
  }
  /** As in a folder that the user picked on Android: a name that is taken gets a number. */
  createFile(name) {
    let file = new File(this, name);
    for (let number = 1; file.exists; number += 1)
      file = new File(this, name.replace(/\.\w+$/, ` (${number})$&`));
    file.create();
    return file;
  }
  list() {
    if (!this.exists) throw new Error(`${this.uri}: No such file or directory`);
    const names = this.inside.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) => {
      const file = new File(this, name);
      return file.exists ? file : new Directory(this, name);
    });
  }
  delete() {
    requireDeletable(this);
    for (const uri of [...this.inside, this.uri]) {
      device.files.delete(uri);
      device.folders.delete(uri);
    }
  }
}

export const fileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r' },
  Paths: {
    cache: 'cache',
    document: 'documents',
    get availableDiskSpace() {
      return device.freeSpace;
    },
  },
};

async function render(options) {
  if (device.printError) throw device.printError;
  device.printed.push(options);
}

export const print = {
  printAsync: render,
  async printToFileAsync(options) {
    await render(options);
    device.files.set('cache/Print/rendered.pdf', options.html);
    return { uri: 'cache/Print/rendered.pdf', numberOfPages: 1 };
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    if (device.shareError) throw device.shareError;
    device.shared.push({ uri, content: contentOf(uri).toString(), ...options });
  },
};

/** React Native's Share. Android always says it was shared, and iOS may never answer. */
export const textSharing = {
  async share({ message }) {
    if (typeof message !== 'string') throw new Error('At least one of URL or message is required');
    if (device.shareError) throw device.shareError;
    device.sharedTexts.push(message);
    const outcome = require('react-native').Platform.OS === 'ios' ? device.shareOutcome : 'shared';
    if (outcome === 'abandoned') return new Promise(() => undefined);
    return { action: `${outcome}Action`, activityType: null };
  },
};

export const picker = {
  getDocumentAsync: async () => ({
    canceled: !device.picked,
    assets: device.picked && [device.picked],
  }),
};
