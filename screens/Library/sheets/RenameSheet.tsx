import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/FormSheet';
import { SongTitleField } from '../../../components/SongTitleField';
import { type Song, validateTitle } from '../../../model/song';
import { useAppDispatch } from '../../../store/hooks';
import { songRenamed } from '../../../store/songs/songsSlice';

interface RenameSheetProps {
  song: Song;
  onClose: () => void;
}

export function RenameSheet({ song, onClose }: RenameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [title, setTitle] = useState(song.title);
  const isValid = validateTitle(title) === null;

  function saveTitle(): void {
    if (isValid) {
      dispatch(songRenamed({ id: song.id, title }));
      onClose();
    }
  }

  return (
    <FormSheet
      title="Rename song"
      hasChanges={title !== song.title}
      onClose={onClose}
    >
      <SongTitleField
        autoFocus
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      <Button label="Save" disabled={!isValid} onPress={saveTitle} />
    </FormSheet>
  );
}
