import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { RowLabel } from '../../components/RowLabel';
import type { ExportJob } from '../../model/exportJob';
import { NumericText, Panel, Row } from '../../theme/primitives';
import { formatFileCount } from './exportText';

interface ExportProgressProps {
  job: ExportJob;
  onCancel: () => void;
}

export function ExportProgress({
  job,
  onCancel,
}: ExportProgressProps): ReactElement {
  return (
    <>
      <Panel $gap={14}>
        <Row $gap={12}>
          <RowLabel
            label={`Creating ${formatFileCount(job.items.length)}`}
            description="Keep this screen open."
          />
          <NumericText $variant="title" $color="accent">
            {job.progress}%
          </NumericText>
        </Row>
        <ProgressBar
          aria-label="Export progress"
          percent={job.progress}
          height={6}
        />
      </Panel>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}
