import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { nativeFiles } from '../../../src/services/device/nativeFiles';

const mockTextByPath = new Map();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/app cache' },
  FileSystem: {
    mkdir: async () => {},
    writeFile: async (path, text) => mockTextByPath.set(path, text),
    readFile: jest.fn(async path => mockTextByPath.get(path)),
    cp: async (source, target) =>
      mockTextByPath.set(target, mockTextByPath.get(source)),
    stat: async path => ({ size: mockTextByPath.get(path).length }),
    async unlink(path) {
      const paths = [...mockTextByPath.keys()].filter(key =>
        key.startsWith(path),
      );
      if (paths.length === 0) {
        throw new Error(`Failed to unlink '${path}'.`);
      }
      paths.forEach(key => mockTextByPath.delete(key));
    },
  },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const PICKED_URI = Platform.select({
  ios: 'file:///tmp/Inbox/log.csv',
  android: 'content://documents/7',
});
const FILE = { name: 'ohmward.csv', mimeType: 'text/csv', text: 'Date,kWh' };

/** iOS hands the app a copy to delete. Android hands it the original, which must stay. */
const PATHS_LEFT_AFTER_PICK = Platform.select({
  ios: [],
  android: [PICKED_URI],
});

function offerFile(size = 8) {
  mockTextByPath.set(PICKED_URI, 'Date,kWh');
  pick.mockResolvedValue([{ uri: PICKED_URI, name: 'log.csv', size }]);
}

beforeEach(() => {
  mockTextByPath.clear();
  FileSystem.readFile.mockClear();
});

describe('pickFile', () => {
  test('passes the name, size and text of the chosen file', async () => {
    offerFile();

    const result = await nativeFiles.pickFile(
      async ({ name, size, readText }) => [name, size, await readText()],
    );

    expect(result).toEqual(['log.csv', 8, 'Date,kWh']);
  });

  test.each([null, 0, -1])(
    'measures a file of reported size %s without reading it',
    async reportedSize => {
      offerFile(reportedSize);

      expect(await nativeFiles.pickFile(({ size }) => size)).toBe(8);
      expect(FileSystem.readFile).not.toHaveBeenCalled();
    },
  );

  test('deletes only temporary copies, also after a refusal', async () => {
    offerFile(null);

    await expect(
      nativeFiles.pickFile(() => Promise.reject(new Error('Refused'))),
    ).rejects.toThrow('Refused');

    expect([...mockTextByPath.keys()]).toEqual(PATHS_LEFT_AFTER_PICK);
  });

  test('resolves to null when the dialog is cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await nativeFiles.pickFile(jest.fn())).toBeNull();
  });
});

describe('saveFile', () => {
  test('offers the text to the save dialog under a percent-encoded URI', async () => {
    let offeredText;
    saveDocuments.mockImplementation(async () => {
      offeredText = mockTextByPath.get('/app cache/transfer/ohmward.csv');
      return [{ error: null }];
    });

    expect(await nativeFiles.saveFile(FILE)).toBe(true);
    expect(offeredText).toBe('Date,kWh');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///app%20cache/transfer/ohmward.csv'],
      fileName: 'ohmward.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('resolves to false when the dialog is cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await nativeFiles.saveFile(FILE)).toBe(false);
  });

  test('rejects when the dialog reports a failed write', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

    await expect(nativeFiles.saveFile(FILE)).rejects.toThrow('No space left');
  });

  test('leaves no temporary file, not even one from an interrupted save', async () => {
    mockTextByPath.set('/app cache/transfer/earlier.json', '{}');
    saveDocuments.mockRejectedValue(CANCELLATION);

    await nativeFiles.saveFile(FILE);

    expect(mockTextByPath.size).toBe(0);
  });
});
