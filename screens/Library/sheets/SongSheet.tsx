import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteSong } from '../../../store/songs/songCommands';
import { selectSong } from '../../../store/songs/songsSlice';
import { MenuSheet } from './MenuSheet';
import { RenameSheet } from './RenameSheet';

export interface SongSheetRequest {
  kind: 'menu' | 'rename' | 'delete';
  songId: string;
}

interface SongSheetProps extends SongSheetRequest {
  /** Replaces this sheet with another, or closes it. */
  onChange: (request: SongSheetRequest | null) => void;
}

export function SongSheet({
  kind,
  songId,
  onChange,
}: SongSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const song = useAppSelector(state => selectSong(state, songId));
  const closeSheet = (): void => onChange(null);
  if (song === undefined) {
    return null;
  }
  switch (kind) {
    case 'menu':
      return (
        <MenuSheet
          song={song}
          onRename={() => onChange({ kind: 'rename', songId })}
          onDelete={() => onChange({ kind: 'delete', songId })}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return <RenameSheet song={song} onClose={closeSheet} />;
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this song?"
          message={`“${song.title}” will be removed from Sixstem, with its stems and saved loops. This can’t be undone.`}
          confirmLabel="Delete song"
          onConfirm={() => {
            closeSheet();
            dispatch(deleteSong(songId));
          }}
          onClose={closeSheet}
        />
      );
  }
}
