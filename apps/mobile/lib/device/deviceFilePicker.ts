import { assertFileSize } from '@atrio/engine';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { type FilePicker, UnreadableFileError } from '../services/filePicker';
import { guardDiskSpace } from './diskSpace';
import { guardModuleWrite, reserveTemporaryFile } from './temporaryFiles';

/** The last segment of a content URI can be a name, `primary:Home.sh3d` or only an id, such as `msf:1042`. */
const FILE_NAME = /[^:]+\.(json|sh3d)$/i;

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android can label a JSON file as a binary type, so every type is offered and the content is validated.
    const result = await guardModuleWrite('DocumentPicker', 0, () =>
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
    );
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name, byteCount: new File(uri).size };
  },
  async copyReceivedFile(uri) {
    const source = new File(uri);
    const byteCount = source.size;
    assertFileSize(byteCount);
    const copy = await guardDiskSpace(byteCount, async () => {
      // The sending app controls the file's name, so that name never becomes part of this path.
      const destination = reserveTemporaryFile('received');
      await source.copy(destination).catch((error: unknown) => {
        throw new UnreadableFileError(uri, { cause: error });
      });
      return destination;
    });
    return { uri: copy.uri, name: FILE_NAME.exec(source.name)?.[0], byteCount: copy.size };
  },
};
