import {readFile} from '@dr.pogodin/react-native-fs';
import {filePicker} from '../../src/native/filePicker';

const mockPick = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(async () => 'Postcode,Rent'),
  stat: async () => ({size: 99}),
}));
// The library's own JavaScript runs over a mock native module.
jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {pick: () => mockPick()};
  return jest.requireActual('@react-native-documents/picker');
});

const FILE = {uri: 'file:///tmp/lets.csv', name: 'lets.csv', size: 13};

beforeEach(() => jest.clearAllMocks());

describe('filePicker', () => {
  it('returns the name and size without reading the file', async () => {
    mockPick.mockResolvedValue([FILE]);

    expect(await filePicker.pickFile()).toMatchObject({fileName: 'lets.csv', byteCount: 13});
    expect(readFile).not.toHaveBeenCalled();
  });

  it('measures a file whose provider reports no size', async () => {
    mockPick.mockResolvedValue([{...FILE, size: null}]);

    expect(await filePicker.pickFile()).toMatchObject({byteCount: 99});
  });

  it.each([
    ['file:///tmp/my%20lets.csv', 'file:///tmp/my lets.csv'],
    ['content://downloads/raw%3Alets.csv', 'content://downloads/raw%3Alets.csv'],
  ])('reads %s from %s', async (uri, expectedPath) => {
    mockPick.mockResolvedValue([{...FILE, uri}]);
    const file = await filePicker.pickFile();

    expect(await file?.readText()).toBe('Postcode,Rent');
    expect(readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
  });

  it('returns null when the user cancels', async () => {
    mockPick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('rejects on any other error', async () => {
    mockPick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(filePicker.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
