import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { STEM_KINDS } from '../../../model/stem';
import { useGetWaveformsQuery } from '../../../store/songFilesApi';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { StemRow } from './StemRow';

export function Mixer({ songId }: { songId: string }): ReactElement {
  const { data: waveforms } = useGetWaveformsQuery(songId);
  return (
    <Rows>
      {STEM_KINDS.map(kind => (
        <StemRow
          key={kind}
          songId={songId}
          kind={kind}
          peaks={waveforms?.stems[kind]}
        />
      ))}
    </Rows>
  );
}

const Rows = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  persistentScrollbar: true,
  contentContainerStyle: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
})`
  flex: 1;
  margin-top: 8px;
`;
