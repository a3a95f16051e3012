import { strToU8, zipSync } from 'fflate';

import { createInMemoryFileStore } from '../../../dev/standIns/InMemoryFileStore';
import { parseImportFile, pickImportFile } from './parseImportFile';

test.each([
  ['notUtf8', Uint8Array.of(0x44, 0xe9, 0x6a)],
  ['noRows', strToU8('Date,Type\n')],
  ['noRows', strToU8('')],
  ['brokenQuote', strToU8('Date,Notes\n2026-11-14,"open\n2026-11-15,next')],
  ['tooManyRows', strToU8(`Date,Type\n${'2026-11-14,x\n'.repeat(100_001)}`)],
  ['notAnExport', strToU8('{"format": "evenwave-export", "vers')],
  ['notAnExport', zipSync({ 'xl/workbook.xml': strToU8('<xml/>') })],
  ['newerVersion', strToU8('{"format": "evenwave-export", "version": 2}')],
])('refuses a file with code %s', (code, bytes) => {
  expect(() => parseImportFile('file', bytes)).toThrow(code);
});

test('refuses a file over the size limit without reading it', async () => {
  const fileStore = createInMemoryFileStore();
  fileStore.sources.chooseFile = async () => ({
    name: 'a.csv',
    bytes: new Uint8Array(21 * 2 ** 20),
  });
  const readFile = jest.spyOn(fileStore, 'readFile');

  await expect(pickImportFile(fileStore)).rejects.toThrow('tooLarge');

  expect(readFile).not.toHaveBeenCalled();
});

test('deletes its copy of the file', async () => {
  const fileStore = createInMemoryFileStore();
  fileStore.sources.chooseFile = async () => ({ name: 'a.csv', bytes: strToU8('2026-11-14') });

  await pickImportFile(fileStore);

  expect(fileStore.files.size).toBe(0);
});
