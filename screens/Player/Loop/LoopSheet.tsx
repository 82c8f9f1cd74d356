import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { Toggle } from '../../../components/Toggle';
import { useTransport } from '../../../contexts/playbackHooks';
import type { LoopRange } from '../../../model/loop';
import type { SavedLoop } from '../../../model/mix';
import { useAppDispatch } from '../../../store/hooks';
import { savedLoopRemoved, startLoop } from '../../../store/mixesSlice';
import type { ToolSheetProps } from '../toolProps';
import { LoopEditor } from './LoopEditor';
import { SavedLoopList } from './SavedLoopList';
import { SaveLoopSheet } from './SaveLoopSheet';
import { TrainerLink } from './TrainerLink';
import { TrainerSheet } from './TrainerSheet';
import { useLoop } from './useLoop';

/** A sheet that temporarily replaces the loop sheet. */
type ChildSheet =
  | { kind: 'trainer' }
  | { kind: 'save'; range: LoopRange }
  | { kind: 'delete'; loop: SavedLoop };

function describeLoop(range: LoopRange | null): string {
  return range
    ? `${((range.endMs - range.startMs) / 1000).toFixed(1)} seconds from A to B`
    : 'Repeat a passage until you have it';
}

export function LoopSheet({ song, onClose }: ToolSheetProps): ReactElement {
  const songId = song.id;
  const dispatch = useAppDispatch();
  const transport = useTransport();
  const { range, isOn, setIsOn } = useLoop(song);
  const [childSheet, setChildSheet] = useState<ChildSheet | null>(null);
  const [draftName, setDraftName] = useState('');
  const closeChildSheet = (): void => setChildSheet(null);

  function recallLoop(loop: SavedLoop): void {
    dispatch(startLoop(songId, loop));
    transport.seek(loop.startMs);
    onClose();
  }

  function deleteLoop(loop: SavedLoop): void {
    dispatch(savedLoopRemoved({ songId, loopId: loop.id }));
    closeChildSheet();
  }

  switch (childSheet?.kind) {
    case 'trainer':
      return <TrainerSheet song={song} onClose={onClose} />;
    case 'save':
      return (
        <SaveLoopSheet
          songId={songId}
          range={childSheet.range}
          draftName={draftName}
          onDraftNameChange={setDraftName}
          onClose={closeChildSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${childSheet.loop.name}”?`}
          message="It will be removed from this song's saved loops."
          confirmLabel="Delete loop"
          onConfirm={() => deleteLoop(childSheet.loop)}
          onClose={closeChildSheet}
        />
      );
    default:
      return (
        <Sheet
          title="Loop"
          subtitle={describeLoop(range)}
          accessory={
            <Toggle aria-label="Loop" isOn={isOn} onChange={setIsOn} />
          }
          onClose={onClose}
        >
          <LoopEditor song={song} />
          <TrainerLink
            songId={songId}
            onPress={() => setChildSheet({ kind: 'trainer' })}
          />
          <SavedLoopList
            songId={songId}
            onSave={newRange =>
              setChildSheet({ kind: 'save', range: newRange })
            }
            onRecall={recallLoop}
            onDelete={loop => setChildSheet({ kind: 'delete', loop })}
          />
        </Sheet>
      );
  }
}
