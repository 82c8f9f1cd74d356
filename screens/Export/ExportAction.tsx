import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { ExportJob } from '../../model/exportJob';
import { formatBytes } from '../../model/format';
import { NumericText } from '../../theme/primitives';
import { ERROR_TEXTS, formatFileCount } from './exportText';
import type { ExportSize } from './useExportSize';

interface ExportActionProps {
  /** null, done or failed. */
  job: ExportJob | null;
  fileCount: number;
  size: ExportSize;
  onExport: () => void;
}

/** The main button, below a summary of the selection or the reason why it cannot be exported. */
export function ExportAction({
  job,
  fileCount,
  size,
  onExport,
}: ExportActionProps): ReactElement {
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
        <NumericText
          aria-live="polite"
          $variant="label"
          $color="accent"
          $centered
        >
          {formatFileCount(fileCount)} ready
        </NumericText>
        <Button label="Share" icon="export-variant" onPress={onExport} />
      </>
    );
  }
  const isStorageLow = size.missingBytes > 0;
  const estimate = formatBytes(size.estimatedBytes);
  return (
    <>
      {isStorageLow ? (
        <Banner
          tone="warning"
          icon="harddisk"
          title="Not enough space"
          message={`Free up ${formatBytes(
            size.missingBytes,
          )}, or choose fewer files.`}
        />
      ) : (
        <NumericText
          aria-live="polite"
          $variant="detail"
          $color="textSecondary"
          $centered
        >
          {fileCount === 0
            ? 'Choose what to export'
            : `${formatFileCount(fileCount)} · about ${estimate}`}
        </NumericText>
      )}
      <Button
        label="Export"
        icon="export-variant"
        disabled={fileCount === 0 || isStorageLow}
        onPress={onExport}
      />
    </>
  );
}
