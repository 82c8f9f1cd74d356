import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { usePlaybackState, useTransport } from '../../contexts/playbackHooks';

export function LoadFailure({
  onSplitAgain,
}: {
  onSplitAgain: () => void;
}): ReactElement {
  const transport = useTransport();
  const stemNames = usePlaybackState(state => state.failedStems.join(', '));
  return (
    <EmptyState
      illustration={<IconBadge icon="file-alert-outline" isError />}
      title="This song can't be played"
      message={`Missing or damaged on this phone: ${stemNames}. Split the song again to restore it. Your mix and saved loops are kept.`}
    >
      <Button label="Split again" onPress={onSplitAgain} />
      <Button
        variant="secondary"
        label="Try again"
        onPress={() => transport.retryLoading()}
      />
    </EmptyState>
  );
}
