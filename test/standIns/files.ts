// In the shapes of expo-file-system, expo-sharing and expo-document-picker, over one fake disk.

const disk = new Map<string, string>();

/** The last file handed to the share sheet, which is also what the picker picks. */
export const shared = { uri: '', content: '' };

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create() {
    disk.set(this.uri, '');
  }

  write(content: string) {
    disk.set(this.uri, content);
  }

  async text() {
    return disk.get(this.uri);
  }
}

export async function shareAsync(uri: string) {
  Object.assign(shared, { uri, content: disk.get(uri) });
}

export async function getDocumentAsync() {
  return { canceled: false, assets: [{ uri: shared.uri }] };
}
