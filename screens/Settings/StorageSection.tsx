import { type ReactElement, useCallback, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { RowLabel } from '../../components/RowLabel';
import { useAsyncValue } from '../../contexts/serviceHooks';
import { useServices } from '../../contexts/ServicesContext';
import { formatBytes, joinDetails } from '../../model/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAllSongs } from '../../store/songs/songCommands';
import { selectSongCount, selectSongs } from '../../store/songs/songsSlice';
import { measureStorage } from '../../store/songs/storage';
import { NumericText, Panel, Row, Text } from '../../theme/primitives';

type DeletionStatus = 'idle' | 'deleting' | 'failed';

export function StorageSection(): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const songCount = useAppSelector(selectSongCount);
  const readyCount = useAppSelector(
    state => selectSongs(state).filter(song => song.status === 'ready').length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletionStatus, setDeletionStatus] = useState<DeletionStatus>('idle');
  const storage = useAsyncValue(
    useCallback(() => measureStorage(services), [services]),
    `${readyCount} ${deletionStatus}`,
  );
  const usedPercent = storage?.usedBytes
    ? Math.ceil(
        (100 * storage.usedBytes) / (storage.usedBytes + storage.freeBytes),
      )
    : 0;

  function deleteLibrary(): void {
    setIsConfirming(false);
    setDeletionStatus('deleting');
    dispatch(deleteAllSongs()).then(
      () => setDeletionStatus('idle'),
      () => setDeletionStatus('failed'),
    );
  }

  return (
    <>
      <Panel $gap={10}>
        <Row $gap={12}>
          <RowLabel label="Storage used" />
          <NumericText $variant="bodyStrong">
            {storage && formatBytes(storage.usedBytes)}
          </NumericText>
        </Row>
        <ProgressBar
          aria-label="Storage used"
          height={8}
          percent={usedPercent}
        />
        <Text $variant="detail" $color="textSecondary">
          {joinDetails([
            songCount === 1 ? '1 song' : `${songCount} songs`,
            storage && `${formatBytes(storage.freeBytes)} free`,
          ])}
        </Text>
      </Panel>
      {deletionStatus === 'failed' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="Some files couldn’t be deleted"
          message="Try again to free their space."
        />
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label="Delete all songs"
        disabled={songCount === 0 && usedPercent === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all songs?"
          message="Every song will be removed from Sixstem, with its stems and saved loops. This can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteLibrary}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
