import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useChart } from '../../../components/chords/useChart';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useGetAnalysisQuery } from '../../../store/songFilesApi';
import { MIN_TOUCH_SIZE, PANEL_RADIUS } from '../../../theme/metrics';
import { Row, Text } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';
import { StripChords } from './StripChords';
import { COMPACT_METRICS, REGULAR_METRICS } from './stripMetrics';

interface ChordStripProps {
  songId: string;
  isCompact?: boolean;
}

function LinkLabel({ color }: { color: ColorName }): ReactElement {
  return (
    <Row>
      <Text $variant="label" $color={color} allowFontScaling={false}>
        Chords
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Row>
  );
}

/** The current chord and the next three, as a link to the Chords screen. Without chords, only the link. */
export function ChordStrip({
  songId,
  isCompact = false,
}: ChordStripProps): ReactElement {
  const navigation = useNavigation();
  const chart = useChart(songId);
  const { isLoading } = useGetAnalysisQuery(songId);
  const openChords = (): void => navigation.navigate('Chords', { songId });
  const { height } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  if (isLoading) {
    return <Container style={{ height }} />;
  }
  if (chart === null || chart.chords.length === 0) {
    return (
      <PlainLink aria-label="Chords" onPress={openChords}>
        <LinkLabel color="textSecondary" />
      </PlainLink>
    );
  }
  return (
    <Container style={{ height }}>
      <StripChords chart={chart} isCompact={isCompact} />
      <Link aria-label="Chords" $isCompact={isCompact} onPress={openChords}>
        <LinkLabel color="accent" />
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

const PlainLink = styled(Touchable)`
  align-self: flex-end;
  justify-content: center;
  height: ${MIN_TOUCH_SIZE}px;
`;

const CapoLabel = styled(Text)`
  padding: 1px 6px 0 0;
`;
