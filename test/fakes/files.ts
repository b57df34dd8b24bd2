import type {ExportedFile, FileExporter, FilePicker} from '../../src/services/interfaces';

export function createFakeFileExporter(): FileExporter & {sharedFiles: ExportedFile[]} {
  const sharedFiles: ExportedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

/** Picks a file that holds `text`. Without `text`, the user cancels. */
export function createFakeFilePicker(text?: string, fileName = 'portfolio.csv'): FilePicker {
  return {
    pickFile: async () =>
      text === undefined
        ? null
        : {fileName, byteCount: Buffer.byteLength(text), readText: async () => text},
  };
}
