import type { ReactElement } from 'react';
import Svg, { Image } from 'react-native-svg';
import styled from 'styled-components/native';
import type { Song } from '../../../model/song';
import { convertTimeToRatio, type Viewport } from '../../../model/viewport';
import { useGetSpectrogramUriQuery } from '../../../store/songFilesApi';

interface SpectrogramProps {
  song: Song;
  viewport: Viewport;
  width: number;
  height: number;
}

export function Spectrogram({
  song,
  viewport,
  width,
  height,
}: SpectrogramProps): ReactElement {
  const { data: uri } = useGetSpectrogramUriQuery(song.id);
  return (
    <Frame>
      {uri ? (
        <Svg aria-hidden width={width} height={height}>
          <Image
            href={{ uri }}
            x={convertTimeToRatio(viewport, 0) * width}
            width={(song.durationMs / viewport.spanMs) * width}
            height={height}
            preserveAspectRatio="none"
          />
        </Svg>
      ) : null}
    </Frame>
  );
}

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
