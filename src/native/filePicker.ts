import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import type {FilePicker} from '../services/interfaces';

// Android's document providers often report a CSV file as plain text or as an Excel workbook.
const PICKABLE_TYPES = [types.csv, types.plainText, types.xls].flat();

/** react-native-fs takes a `content://` URI as it is, but does not decode a `file://` URI. */
function getReadablePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      const [file] = await pick({type: PICKABLE_TYPES});
      const path = getReadablePath(file.uri);
      return {
        fileName: file.name ?? '',
        byteCount: file.size ?? (await stat(path)).size,
        readText: () => readFile(path, 'utf8'),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
