// expo-file-system, expo-print, expo-sharing and expo-document-picker, over a map of files.
export const device = {
  reset: () =>
    Object.assign(device, {
      files: new Map(),
      printed: [],
      shared: [],
      picked: null,
      printError: null,
      bytesRead: 0,
    }),
  offer(content, size) {
    device.files.set('picked/diary.json', content);
    device.picked = { uri: 'picked/diary.json', size: size ?? Buffer.byteLength(content) };
  },
  cached: () => [...device.files.keys()].filter((uri) => uri.startsWith('cache/')),
};
device.reset();

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  create() {
    if (this.exists) throw new Error('File already exists');
    device.files.set(this.uri, '');
  }
  write(text) {
    device.files.set(this.uri, text);
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error('File does not exist');
  }
  async move(target) {
    target.create();
    target.write(device.files.get(this.uri));
    this.delete();
  }
  async bytes() {
    const bytes = new Uint8Array(Buffer.from(device.files.get(this.uri)));
    device.bytesRead += bytes.length;
    return bytes;
  }
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get inside() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside.length > 0;
  }
  create() {}
  delete() {
    for (const uri of this.inside) device.files.delete(uri);
  }
}

export const fileSystem = { File, Directory, Paths: { cache: 'cache', document: 'documents' } };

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
  shareAsync: async (uri, options) =>
    void device.shared.push({ uri, content: device.files.get(uri), ...options }),
};

export const picker = {
  getDocumentAsync: async () => ({
    canceled: !device.picked,
    assets: device.picked && [device.picked],
  }),
};
