import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { Header } from '../../components/Header';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FORMAT_OPTIONS } from '../../components/segmentOptions';
import {
  type ExportSelection,
  getDefaultExportItems,
  isExportRunning,
} from '../../model/exportJob';
import type { Song } from '../../model/song';
import { useAppSelector } from '../../store/hooks';
import { selectMix } from '../../store/mixesSlice';
import { selectSong } from '../../store/songs/songsSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ExportAction } from './ExportAction';
import { ExportProgress } from './ExportProgress';
import { ItemList } from './ItemList';
import { useExportJob } from './useExportJob';
import { useExportSize } from './useExportSize';

function ExportForm({ song }: { song: Song }): ReactElement {
  const mix = useAppSelector(state => selectMix(state, song.id));
  const defaultFormat = useAppSelector(state => state.settings.defaultFormat);
  const [selection, setSelection] = useState<ExportSelection>({
    items: getDefaultExportItems(mix),
    format: defaultFormat,
  });
  const size = useExportSize(song, selection);
  const { job, exportFiles, clearJob } = useExportJob(song.id);

  function changeSelection(changes: Partial<ExportSelection>): void {
    clearJob();
    setSelection({ ...selection, ...changes });
  }

  return (
    <>
      <ItemList
        song={song}
        mix={mix}
        items={selection.items}
        disabled={isExportRunning(job)}
        onChange={items => changeSelection({ items })}
      />
      <Footer>
        {job && isExportRunning(job) ? (
          <ExportProgress job={job} onCancel={clearJob} />
        ) : (
          <>
            <SegmentedControl
              aria-label="Format"
              options={FORMAT_OPTIONS}
              value={selection.format}
              onChange={format => changeSelection({ format })}
            />
            <ExportAction
              job={job}
              selection={selection}
              size={size}
              onExport={() => exportFiles(selection)}
            />
          </>
        )}
      </Footer>
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const song = useAppSelector(state => selectSong(state, route.params.songId));
  return (
    <Screen>
      <Header isModal title="Export" subtitle={song?.title} />
      {song && <ExportForm song={song} />}
    </Screen>
  );
}

const Footer = styled.View`
  gap: 10px;
  padding: 12px ${SCREEN_MARGIN}px 8px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;
