import type { ReactElement } from 'react';
import { ActionRow } from '../../../components/ActionRow';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { describeFailure } from '../../../model/failures';
import { formatSourceInfo } from '../../../model/importRules';
import type { Song } from '../../../model/song';
import { useAppDispatch } from '../../../store/hooks';
import { restartSong } from '../../../store/songs/songCommands';
import { Column } from '../../../theme/primitives';

interface MenuSheetProps {
  song: Song;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** A song's actions and, if it failed, the reason. */
export function MenuSheet({
  song,
  onRename,
  onDelete,
  onClose,
}: MenuSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasFailed = song.status === 'failed';

  function restartAndClose(): void {
    dispatch(restartSong(song.id));
    onClose();
  }

  return (
    <Sheet
      title={song.title}
      subtitle={formatSourceInfo(song)}
      onClose={onClose}
    >
      {hasFailed && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          {...describeFailure(song.errorCode)}
        />
      )}
      {(hasFailed || song.status === 'cancelled') && (
        <Button
          icon="refresh"
          label={hasFailed ? 'Retry' : 'Restart'}
          onPress={restartAndClose}
        />
      )}
      <Column $gap={8}>
        <ActionRow icon="pencil-outline" label="Rename" onPress={onRename} />
        <ActionRow
          icon="trash-can-outline"
          iconColor="error"
          label="Delete"
          onPress={onDelete}
        />
      </Column>
    </Sheet>
  );
}
