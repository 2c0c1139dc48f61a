/** Stand-ins for the phone's own stores, as the libraries' native code behaves. */
export const keychain = new Map();
export const disk = new Map();

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    keychain.set(key, value);
  },
  deleteItemAsync: async (key) => void keychain.delete(key),
};

function bytesAt(uri) {
  if (!disk.has(uri)) throw new Error(`${uri} does not exist`);
  return disk.get(uri);
}

class File {
  uri;
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return bytesAt(this.uri).length;
  }
  async bytes() {
    return bytesAt(this.uri);
  }
  delete() {
    bytesAt(this.uri);
    disk.delete(this.uri);
  }
}

export const fileSystem = { File, Paths: { cache: 'file:///cache' } };
export const legacyFileSystem = { copyAsync: async ({ from, to }) => void disk.set(to, bytesAt(from)) };
