import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { createSliderProps } from '../../../components/sliderAccessibility';
import { StemIcon } from '../../../components/StemIcon';
import { useBarLevels } from '../../../components/useBarLevels';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { WaveformBars } from '../../../components/WaveformBars';
import { clampValue } from '../../../model/clamp';
import { VOLUME_RANGE } from '../../../model/mix';
import { isStemSilent } from '../../../model/silence';
import { STEM_LABELS, type StemKind } from '../../../model/stem';
import { stepValue } from '../../../model/valueRange';
import { useGetWaveformsQuery } from '../../../store/songFilesApi';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Fill, Row } from '../../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { CompactText } from '../CompactText';
import { formatVolume } from '../playerText';
import { FaderLevel } from './FaderLevel';
import { useFaderDrag } from './useFaderDrag';

const LABEL_WIDTH = 100;
const WAVEFORM_MARGIN = 16;
const WAVEFORM_HEIGHT = 24;

interface FaderProps {
  songId: string;
  kind: StemKind;
  volume: number;
  isAudible: boolean;
  onChange: (volume: number) => void;
}

export function Fader({
  songId,
  kind,
  volume,
  isAudible,
  onChange,
}: FaderProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const drag = useFaderDrag(volume, width, onChange);
  const peaks = useGetWaveformsQuery(songId).data?.stems[kind];
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * clampValue(fontScale, 1, COMPACT_FONT_SCALE);
  const waveformWidth = Math.max(width - labelWidth - WAVEFORM_MARGIN, 0);
  const levels = useBarLevels(peaks, waveformWidth);
  const isSilent = useMemo(() => !!peaks && isStemSilent(peaks), [peaks]);
  const isSounding = isAudible && !isSilent;
  const volumeText = formatVolume(volume);

  return (
    <Fill>
      <GestureDetector gesture={drag.gesture} touchAction="pan-y">
        <Track
          onLayout={handleLayout}
          {...createSliderProps({
            ...VOLUME_RANGE,
            label: `${STEM_LABELS[kind]} volume`,
            value: volume,
            valueText: isSilent
              ? `${volumeText}, not in this song`
              : volumeText,
            onStep: direction =>
              onChange(stepValue(volume, direction, VOLUME_RANGE)),
          })}
        >
          <FaderLevel
            volume={drag.displayedVolume}
            color={isSounding ? kind : null}
            trackWidth={width}
            textWidth={isSilent ? width - WAVEFORM_MARGIN : labelWidth}
          >
            <Label $gap={8} style={{ width: labelWidth }}>
              <StemIcon
                kind={kind}
                size={22}
                color={isSounding ? kind : 'textSecondary'}
              />
              <CompactText
                $variant="bodyStrong"
                $color={isSounding ? 'textPrimary' : 'textSecondary'}
              >
                {drag.isDragging ? volumeText : STEM_LABELS[kind]}
              </CompactText>
            </Label>
            {isSilent ? (
              <CompactText $variant="caption" $color="textSecondary">
                Not in this song
              </CompactText>
            ) : (
              <WaveformBars
                levels={levels}
                width={waveformWidth}
                height={WAVEFORM_HEIGHT}
                color={isAudible ? kind : 'inactive'}
              />
            )}
          </FaderLevel>
        </Track>
      </GestureDetector>
    </Fill>
  );
}

const Track = styled(Row)`
  flex-grow: 1;
  overflow: hidden;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Label = styled(Row)`
  padding: 0 4px 0 12px;
`;
