import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import {
  type LoopRange,
  MAX_LOOP_NAME_LENGTH,
  suggestLoopName,
} from '../../../model/loop';
import { useAppDispatch } from '../../../store/hooks';
import { savedLoopAdded } from '../../../store/mixesSlice';
import { useMixSelector } from '../mixHooks';
import { formatLoopRange } from '../playerText';

interface SaveLoopSheetProps {
  songId: string;
  range: LoopRange;
  /** Held by the parent, so that dismissing the sheet keeps the typed text. */
  draftName: string;
  onDraftNameChange: (name: string) => void;
  onClose: () => void;
}

export function SaveLoopSheet({
  songId,
  range,
  draftName,
  onDraftNameChange,
  onClose,
}: SaveLoopSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const suggestedName = useMixSelector(songId, mix =>
    suggestLoopName(mix.savedLoops),
  );

  function saveLoop(): void {
    const name = draftName.trim() || suggestedName;
    const loop = { id: services.createUuid(), name, ...range };
    dispatch(savedLoopAdded({ songId, loop }));
    onDraftNameChange('');
    onClose();
  }

  return (
    <Sheet
      title="Save loop"
      subtitle={formatLoopRange(range)}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder={suggestedName}
        value={draftName}
        maxLength={MAX_LOOP_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onChangeText={onDraftNameChange}
        onSubmitEditing={saveLoop}
      />
      <Button label="Save" onPress={saveLoop} />
    </Sheet>
  );
}
