import {exists, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {createFileExporter} from '../../src/native/fileExporter';
import type {ExportedFile} from '../../src/services/interfaces';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE: ExportedFile = {fileName: 'my data.csv', mimeType: 'text/csv', content: 'Rent,£950'};

beforeEach(() => jest.resetAllMocks());

describe('fileExporter', () => {
  it('writes the file to the cache as UTF-8', async () => {
    await createFileExporter().shareFile(FILE);

    expect(writeFile).toHaveBeenCalledWith('/cache/exports/my data.csv', 'Rent,£950', 'utf8');
  });

  it('opens a share sheet that can be dismissed without an error', async () => {
    await createFileExporter().shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/my%20data.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('rejects without sharing when the write fails', async () => {
    jest.mocked(writeFile).mockRejectedValue(new Error('ENOSPC'));

    await expect(createFileExporter().shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('deletes earlier exports at launch', async () => {
    jest.mocked(exists).mockResolvedValue(true);

    createFileExporter();

    await waitFor(() => expect(unlink).toHaveBeenCalledWith('/cache/exports'));
  });
});
