import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useChart } from '../../../components/chords/useChart';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { PANEL_RADIUS } from '../../../theme/metrics';
import { Row, Text } from '../../../theme/primitives';
import { StripChords } from './StripChords';
import { COMPACT_METRICS, REGULAR_METRICS } from './stripMetrics';

interface ChordStripProps {
  songId: string;
  isCompact?: boolean;
}

/** The current chord and the next three. The whole strip opens the Chords screen. */
export function ChordStrip({
  songId,
  isCompact = false,
}: ChordStripProps): ReactElement | null {
  const navigation = useNavigation();
  const chart = useChart(songId);
  if (chart === null || chart.chords.length === 0) {
    return null;
  }
  const { height } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  return (
    <Container style={{ height }}>
      <StripChords chart={chart} isCompact={isCompact} />
      <Link
        aria-label="Chords"
        $isCompact={isCompact}
        onPress={() => navigation.navigate('Chords', { songId })}
      >
        <Row>
          <Text $variant="label" $color="accent" allowFontScaling={false}>
            Chords
          </Text>
          <Icon name="chevron-right" size={18} color="accent" />
        </Row>
        {chart.capoFret > 0 && (
          <CapoLabel
            $variant="caption"
            $color="textSecondary"
            allowFontScaling={false}
          >
            Capo {chart.capoFret}
          </CapoLabel>
        )}
      </Link>
    </Container>
  );
}

const Container = styled.View`
  justify-content: center;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Link = styled(Touchable)<{ $isCompact: boolean }>`
  position: absolute;
  width: 100%;
  height: 100%;
  padding: ${({ $isCompact }) => ($isCompact ? 6 : 10)}px 8px;
  flex-direction: ${({ $isCompact }) =>
    $isCompact ? 'row-reverse' : 'column'};
  align-items: ${({ $isCompact }) => ($isCompact ? 'flex-start' : 'flex-end')};
`;

const CapoLabel = styled(Text)`
  padding: 1px 6px 0 0;
`;
