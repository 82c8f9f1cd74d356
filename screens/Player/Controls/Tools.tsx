import { type ReactElement, useState } from 'react';
import type { Song } from '../../../model/song';
import { Row } from '../../../theme/primitives';
import { LoopChip } from '../Loop/LoopChip';
import { LoopSheet } from '../Loop/LoopSheet';
import { MasterChip } from '../Master/MasterChip';
import { MasterSheet } from '../Master/MasterSheet';
import { MetronomeChip } from '../Metronome/MetronomeChip';
import { MetronomeSheet } from '../Metronome/MetronomeSheet';
import { PresetChip } from '../Presets/PresetChip';
import { PresetSheet } from '../Presets/PresetSheet';

type Tool = 'loop' | 'metronome' | 'presets' | 'master';

/** The row of chips, and the sheet of the one that was pressed. */
export function Tools({ song }: { song: Song }): ReactElement {
  const [openTool, setOpenTool] = useState<Tool | null>(null);
  const sheetProps = { song, onClose: () => setOpenTool(null) };
  return (
    <>
      <Row $gap={6}>
        <LoopChip song={song} onPress={() => setOpenTool('loop')} />
        <MetronomeChip song={song} onPress={() => setOpenTool('metronome')} />
        <PresetChip song={song} onPress={() => setOpenTool('presets')} />
        <MasterChip song={song} onPress={() => setOpenTool('master')} />
      </Row>
      {openTool === 'loop' && <LoopSheet {...sheetProps} />}
      {openTool === 'metronome' && <MetronomeSheet {...sheetProps} />}
      {openTool === 'presets' && <PresetSheet {...sheetProps} />}
      {openTool === 'master' && <MasterSheet {...sheetProps} />}
    </>
  );
}
