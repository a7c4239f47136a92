import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { SharedFile } from '../../src/services/Sharing';
import { getPdfSource } from '../fakes/FakePrinter';
import { PanelSection, type SectionProps } from './PanelSection';

const OBJECT_URL_LIFETIME_MS = 60_000;
/** A browser applies a document's page size and margins only when it prints. */
const PAPER_STYLE = `<style media="screen">
  html { background: #dcd8cc; }
  body { width: 595pt; min-height: 842pt; margin: 24pt auto; padding: 44pt; background: #fff; }
</style>`;

function openBlob(blob: Blob, linkProperties: Partial<HTMLAnchorElement>): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, ...linkProperties }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

function ViewButton({ contents, type }: { contents: BlobPart; type: string }): ReactElement {
  const openInNewTab = (): void => openBlob(new Blob([contents], { type }), { target: '_blank' });
  return <button onClick={openInNewTab}>View</button>;
}

function ViewDocumentButton({ html }: { html: string }): ReactElement {
  return <ViewButton contents={html + PAPER_STYLE} type="text/html" />;
}

function FileAction({ fileName, mimeType, contents }: SharedFile): ReactElement {
  if (mimeType === 'application/pdf')
    return <ViewDocumentButton html={getPdfSource(contents as Uint8Array)} />;
  if (mimeType === 'image/png') return <ViewButton contents={contents as BlobPart} type={mimeType} />;
  const downloadFile = (): void =>
    openBlob(new Blob([contents as BlobPart], { type: mimeType }), { download: fileName });
  return <button onClick={downloadFile}>Download</button>;
}

export const SharingSection = observer(function SharingSection({ services }: SectionProps): ReactElement {
  const { sharedTexts, sharedFiles } = services.sharing;
  const { printedDocuments } = services.printer;
  const { openedUrls } = services.links;
  const itemCount = sharedTexts.length + sharedFiles.length + printedDocuments.length + openedUrls.length;

  return (
    <PanelSection title={`Sharing (${itemCount})`} isOpen={itemCount > 0}>
      {itemCount === 0 && <span>Nothing has been shared, printed or opened.</span>}
      {sharedFiles.map((file, index) => (
        <div key={index} className="row">
          <span>{file.fileName}</span>
          <FileAction {...file} />
        </div>
      ))}
      {printedDocuments.map(({ html }, index) => (
        <div key={index} className="row">
          <span>Print job {index + 1}</span>
          <ViewDocumentButton html={html} />
        </div>
      ))}
      {sharedTexts.map((text, index) => (
        <textarea key={index} aria-label={`Shared text ${index + 1}`} readOnly rows={6} value={text} />
      ))}
      {openedUrls.map((url, index) => (
        <span key={index}>Opened {url}</span>
      ))}
    </PanelSection>
  );
});
