import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { RowLabel } from '../../../components/RowLabel';
import { Sheet } from '../../../components/Sheet';
import { ToggleRow } from '../../../components/ToggleRow';
import type { Chart } from '../../../model/chords/chart';
import type { ChordOptions } from '../../../model/chords/options';
import {
  chordOptionsChanged,
  selectChordOptions,
} from '../../../store/chordOptionsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { settingsChanged } from '../../../store/settingsSlice';
import { Divider, Row } from '../../../theme/primitives';
import { CapoControl } from './CapoControl';

interface OptionsSheetProps {
  songId: string;
  chart: Chart;
  onClose: () => void;
}

export function OptionsSheet({
  songId,
  chart,
  onClose,
}: OptionsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const options = useAppSelector(state => selectChordOptions(state, songId));
  const isLeftHanded = useAppSelector(state => state.settings.leftHandedOn);
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const isGuitar = chart.instrument === 'guitar';
  const correctedCount = chart.chords.filter(chord => chord.isCorrected).length;

  function changeOptions(changes: Partial<ChordOptions>): void {
    dispatch(chordOptionsChanged({ songId, changes }));
  }

  if (isConfirmingUndo) {
    return (
      <ConfirmSheet
        title="Undo all corrections?"
        message="Every chord in this song goes back to what was detected."
        confirmLabel="Undo all corrections"
        onConfirm={() => {
          changeOptions({ corrections: {} });
          onClose();
        }}
        onClose={() => setIsConfirmingUndo(false)}
      />
    );
  }
  return (
    <Sheet
      title="Chord options"
      accessory={<Button variant="text" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {isGuitar && (
        <>
          <CapoControl
            chart={chart}
            onChange={capoFret => changeOptions({ capoFret })}
          />
          <Divider />
        </>
      )}
      <ToggleRow
        label="Simplify chords"
        description="Triads only: Am7 becomes Am"
        isOn={options.simplifyOn}
        onChange={simplifyOn => changeOptions({ simplifyOn })}
      />
      {isGuitar && (
        <ToggleRow
          label="Left-handed"
          description="Mirrors the fretboard in every song"
          isOn={isLeftHanded}
          onChange={leftHandedOn => dispatch(settingsChanged({ leftHandedOn }))}
        />
      )}
      {correctedCount > 0 && (
        <Row $gap={12}>
          <RowLabel
            label="Corrections"
            description={`${correctedCount} in this song`}
          />
          <Button
            isCompact
            variant="secondary"
            label="Undo all"
            onPress={() => setIsConfirmingUndo(true)}
          />
        </Row>
      )}
    </Sheet>
  );
}
