// Stand-ins for the file system, the share sheet and the two pickers.
export const device = {
  reset() {
    this.files = new Map();
    this.shared = [];
    this.canShare = true;
    this.isSharing = false;
    // Writes under this URI find no room.
    this.fullAt = null;
    this.canDelete = true;
    this.isCacheLocked = false;
    this.hasCrashed = false;
    this.openHandles = 0;
    // The folder that the user will pick on Android. Null cancels.
    this.folderToPick = null;
    // What the user will pick: its bytes and, to pretend, its size. Null cancels.
    this.toPick = null;
    this.reads = 0;
    // Awaited before a picker answers, and before a file is read.
    this.pickerGate = null;
    this.gate = null;
    this.bytesCopiedByPicker = 0;
  },
};
device.reset();

const CACHE = 'file:///app/Library/Caches';
const DOCUMENT = 'content://documents/picked';

// Writes take effect later, as they do from SDK 58 on.
async function store(uri, content, append, handle) {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (handle?.isClosed) throw new Error('The file handle is closed');
  if (device.fullAt && uri.startsWith(device.fullAt)) throw new Error('No space left on device');
  const kept = append ? [device.files.get(uri)] : [];
  device.files.set(uri, Buffer.concat([...kept, Buffer.from(content)]));
}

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
    if (!device.canDelete) throw new Error(`failed to delete '${this.uri}'`);
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.contents.forEach((uri) => device.files.delete(uri));
  }
}

class File extends Entry {
  get size() {
    return device.toPick.size ?? device.toPick.bytes.length;
  }

  create() {
    if (device.isCacheLocked && this.uri.startsWith(CACHE))
      throw new Error('No space left on device');
    device.files.set(this.uri, Buffer.alloc(0));
  }

  async write(text, { append } = {}) {
    try {
      await store(this.uri, text, append);
    } catch (error) {
      // FileSystemFile.swift appends with a call that raises an exception, which Swift can't catch.
      device.hasCrashed ||= Boolean(append) && process.env.EXPO_OS === 'ios';
      throw error;
    }
  }

  open() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    device.openHandles += 1;
    const handle = {
      writeBytes: (bytes) => store(this.uri, bytes, true, handle),
      close() {
        handle.isClosed = true;
        device.openHandles -= 1;
      },
    };
    return handle;
  }

  async bytes() {
    await device.gate;
    device.reads += 1;
    return new Uint8Array(this.uri === DOCUMENT ? device.toPick.bytes : device.files.get(this.uri));
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    await device.pickerGate;
    if (device.folderToPick) return new Directory(device.folderToPick);
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
}

export const fileSystem = { File, Directory, Paths: { cache: new Entry(CACHE) } };

export const sharing = {
  isAvailableAsync: async () => device.canShare,
  async shareAsync(uri) {
    if (device.isSharing) throw new Error('Another share request is being processed now.');
    device.shared.push(String(device.files.get(uri)));
  },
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
