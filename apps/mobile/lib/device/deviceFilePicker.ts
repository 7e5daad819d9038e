import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services/filePicker';
import { guardModuleWrite } from './temporaryFiles';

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
};
