import type {FileExporter, FilePicker} from '../../src/services/interfaces';

export const browserFileExporter: FileExporter = {
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export const browserFilePicker: FilePicker = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? {fileName: file.name, byteCount: file.size, readText: () => file.text()} : null,
        );
      };
      input.click();
    });
  },
};
