import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileExporter} from '../services/interfaces';

// On Android, react-native-share can share from no other private directory than the cache.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function deleteExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

/**
 * The receiving app may read a file after the share sheet closes, so an export is deleted at the
 * next launch or the next export, and not at once.
 */
export function createFileExporter(): FileExporter {
  deleteExports().catch(console.warn);

  return {
    async shareFile({fileName, mimeType, content}) {
      await deleteExports();
      await mkdir(EXPORT_DIRECTORY);
      await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, content, 'utf8');
      await Share.open({
        url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
