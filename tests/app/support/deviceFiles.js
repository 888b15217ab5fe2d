// Stand-ins for the file system, the share sheet and the picker.
export const device = {
  reset() {
    this.files = new Map();
    this.shared = [];
    this.canShare = true;
    // What the user will pick: its bytes and, to pretend, its size. Null cancels.
    this.toPick = null;
    this.reads = 0;
    // Awaited before the picker answers, and before a file is read.
    this.pickerGate = null;
    this.gate = null;
    this.bytesCopiedByPicker = 0;
  },
};
device.reset();

const DOCUMENT = 'content://documents/picked';

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get contents() {
    return [...device.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  get parentDirectory() {
    return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  list() {
    return this.contents.map((uri) => new Entry(uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.contents.forEach((uri) => device.files.delete(uri));
  }
}

class File extends Entry {
  get size() {
    return device.toPick.size ?? device.toPick.bytes.length;
  }

  create() {
    device.files.set(this.uri, Buffer.alloc(0));
  }

  write(text, { append } = {}) {
    device.files.set(this.uri, Buffer.from(`${append ? device.files.get(this.uri) : ''}${text}`));
  }

  async bytes() {
    await device.gate;
    device.reads += 1;
    return new Uint8Array(this.uri === DOCUMENT ? device.toPick.bytes : device.files.get(this.uri));
  }
}

const CACHE = 'file:///app/Library/Caches';

export const fileSystem = { File, Directory: Entry, Paths: { cache: new Entry(CACHE) } };

export const sharing = {
  isAvailableAsync: async () => device.canShare,
  shareAsync: async (uri) => void device.shared.push(String(device.files.get(uri))),
};

export const picker = {
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    await device.pickerGate;
    if (!device.toPick) return { canceled: true, assets: null };
    if (process.env.EXPO_OS === 'android') {
      if (!copyToCacheDirectory) return { canceled: false, assets: [{ uri: DOCUMENT }] };
      device.bytesCopiedByPicker += new File(DOCUMENT).size;
    }
    const uri = `${CACHE}/DocumentPicker/picked`;
    device.files.set(uri, device.toPick.bytes);
    if (process.env.EXPO_OS === 'ios')
      device.files.set('file:///app/tmp/app.copingskills.pofu-Inbox/picked', device.toPick.bytes);
    return { canceled: false, assets: [{ uri }] };
  },
};
