import type { ReceivedFile } from '../standIns/FakeShareSheet';
import { PanelSection, type SectionProps, useStoreValue } from './PanelSection';

const downloadFile = ({ bytes, fileName, mimeType }: ReceivedFile): void => {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
};

export const SharedItemsSection = ({ services: { shareSheet, links } }: SectionProps) => {
  const sharedFiles = useStoreValue(shareSheet.sharedFiles);
  const openedUrls = useStoreValue(links.openedUrls);

  return (
    <PanelSection title="Shared files and calls">
      {sharedFiles.length + openedUrls.length === 0 && <p>Nothing yet.</p>}
      {sharedFiles.map((file, index) => (
        <button key={index} onClick={() => downloadFile(file)}>
          {file.fileName}
        </button>
      ))}
      {openedUrls.map((url, index) => (
        <p key={index}>{url}</p>
      ))}
    </PanelSection>
  );
};
