import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { useChart } from '../../components/chords/useChart';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { formatAccidentals, joinDetails } from '../../model/format';
import { useAppSelector } from '../../store/hooks';
import { useGetAnalysisQuery } from '../../store/songFilesApi';
import { selectSong } from '../../store/songs/songsSlice';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ChartView } from './ChartView';
import { OptionsSheet } from './sheets/OptionsSheet';

export function ChordsScreen({
  navigation,
  route,
}: ScreenProps<'Chords'>): ReactElement | null {
  const { songId } = route.params;
  const song = useAppSelector(state => selectSong(state, songId));
  const { isError, refetch } = useGetAnalysisQuery(songId);
  const chart = useChart(songId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  if (song === undefined) {
    return null;
  }
  const hasChords = chart !== null && chart.chords.length > 0;
  return (
    <Screen edges={['top', 'left', 'right']}>
      <Header
        title="Chords"
        subtitle={joinDetails([
          chart?.capoFret ? `Capo ${chart.capoFret}` : null,
          song.key && formatAccidentals(song.key),
          song.title,
        ])}
        action={
          hasChords && (
            <IconButton
              icon="tune-variant"
              aria-label="Chord options"
              onPress={() => setAreOptionsOpen(true)}
            />
          )
        }
      />
      {hasChords && <ChartView song={song} chart={chart} />}
      {chart?.chords.length === 0 && (
        <EmptyState
          illustration={<IconBadge icon="music-note-off-outline" />}
          title="No chords detected"
          message="This song has no clear harmony to follow. You can still mix, slow down and loop its stems."
        >
          <Button
            variant="secondary"
            label="Back to the player"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
      {isError && (
        <EmptyState
          illustration={<IconBadge icon="alert-circle-outline" isError />}
          title="Couldn't read the chords"
          message="The file that holds this song's chords is missing or damaged. If trying again doesn't help, import the song again."
        >
          <Button label="Try again" onPress={refetch} />
        </EmptyState>
      )}
      {chart === null && !isError && <Spinner aria-label="Loading chords" />}
      {hasChords && areOptionsOpen && (
        <OptionsSheet
          songId={songId}
          chart={chart}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const Spinner = styled.ActivityIndicator.attrs(({ theme }) => ({
  color: theme.colors.accent,
}))`
  flex: 1;
`;
