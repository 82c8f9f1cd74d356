import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { ExportJob, ExportSelection } from '../../model/exportJob';
import { formatBytes } from '../../model/format';
import { ExportSummary } from './ExportSummary';
import { ERROR_TEXTS, formatFileCount } from './exportText';
import type { ExportSize } from './useExportSize';

interface ExportActionProps {
  /** null, done or failed. */
  job: ExportJob | null;
  selection: ExportSelection;
  size: ExportSize;
  onExport: () => void;
}

/** The main button, below a summary of the selection or the reason why it cannot be exported. */
export function ExportAction({
  job,
  selection: { items, format },
  size,
  onExport,
}: ExportActionProps): ReactElement {
  const fileCountText = formatFileCount(items.length);
  if (job?.errorCode) {
    return (
      <>
        <Banner
          tone="error"
          icon="alert-circle-outline"
          {...ERROR_TEXTS[job.errorCode]}
        />
        <Button label="Retry" icon="refresh" onPress={onExport} />
      </>
    );
  }
  if (job?.status === 'done') {
    return (
      <>
        <ExportSummary
          format={format}
          text={`${fileCountText} ready`}
          color="accent"
        />
        <Button label="Share" icon="export-variant" onPress={onExport} />
      </>
    );
  }
  const isEmpty = items.length === 0;
  const isStorageLow = size.missingBytes > 0;
  const missingText = formatBytes(size.missingBytes);
  const summary = isEmpty
    ? 'Choose what to export'
    : `${fileCountText} · about ${formatBytes(size.estimatedBytes)}`;
  return (
    <>
      {isStorageLow ? (
        <Banner
          tone="warning"
          icon="harddisk"
          title="Not enough space"
          message={`Free up ${missingText}, or choose fewer files.`}
        />
      ) : (
        <ExportSummary format={format} text={summary} />
      )}
      <Button
        label="Export"
        icon="export-variant"
        disabled={isEmpty || isStorageLow}
        onPress={onExport}
      />
    </>
  );
}
