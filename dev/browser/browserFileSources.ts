import type { FileSources } from '../standIns/InMemoryFileStore';

const downloadFile = async (url: string): Promise<Uint8Array> => {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`download failed with status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
};

const chooseFile: FileSources['chooseFile'] = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null);
    };
    input.click();
  });

export const BROWSER_FILE_SOURCES: FileSources = {
  downloadFile,
  chooseFile,
  readAsset: path => downloadFile(`/${path}`),
};
