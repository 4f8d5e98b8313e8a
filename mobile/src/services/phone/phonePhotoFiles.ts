import { Directory, File, Paths } from 'expo-file-system';
import type { Device } from '../Device';

/** Not in the cache folder, which a phone that is short of space empties. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'unsent-photos');
  directory.create({ idempotent: true });
  return directory;
}

/** By name, because iOS moves an app's folders when the app is updated. */
const keptFile = (uri: string) => new File(folder(), Paths.basename(uri));

export const phonePhotoFiles: Device['photoFiles'] = {
  read: (uri) => new File(uri).bytes(),
  async keep(uri) {
    const kept = keptFile(uri);
    await new File(uri).move(kept);
    return kept.uri;
  },
  toFormPart(keptUri) {
    const { exists, uri, name } = keptFile(keptUri);
    // React Native's FormData takes this in place of a Blob, and streams the file.
    const part = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
    return Promise.resolve(exists ? part : null);
  },
  deleteAllBut(uris) {
    const wanted = uris.map((uri) => Paths.basename(uri));
    for (const file of folder().list()) if (!wanted.includes(file.name)) file.delete();
  },
};
