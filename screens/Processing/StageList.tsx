import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { SONG_STAGES, type SongStage } from '../../model/song';
import { Fill, Panel, Row, Text } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const STAGE_LABELS: Record<SongStage, string> = {
  upload: 'Upload',
  separation: 'Separation',
  chords: 'Chord analysis',
  tempo: 'Tempo analysis',
  download: 'Save to this phone',
};

const STAGE_STATES = {
  done: { icon: 'check-circle', color: 'accent', label: 'Done' },
  running: { icon: 'circle-slice-5', color: 'accent', label: 'In progress' },
  waiting: { icon: 'clock-outline', color: 'warning', label: 'Waiting' },
  upcoming: { icon: 'circle-outline', color: 'inactive', label: null },
} as const;

interface StageListProps {
  currentStage: SongStage;
  isWaiting: boolean;
  isCompact: boolean;
}

export function StageList({
  currentStage,
  isWaiting,
  isCompact,
}: StageListProps): ReactElement {
  const currentIndex = SONG_STAGES.indexOf(currentStage);

  function getStageState(index: number): keyof typeof STAGE_STATES {
    if (index === currentIndex) {
      return isWaiting ? 'waiting' : 'running';
    }
    return index < currentIndex ? 'done' : 'upcoming';
  }

  return (
    <Panel $gap={isCompact ? 10 : 20}>
      {SONG_STAGES.map((stage, index) => {
        const { icon, color, label } = STAGE_STATES[getStageState(index)];
        const isUpcoming = index > currentIndex;
        return (
          <Row key={stage} accessible $gap={12}>
            <Icon name={icon} size={22} color={color} />
            <Fill>
              <Text
                $variant={isUpcoming ? 'body' : 'bodyStrong'}
                $color={isUpcoming ? 'textSecondary' : 'textPrimary'}
              >
                {STAGE_LABELS[stage]}
              </Text>
            </Fill>
            <Text
              $variant="detail"
              $color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Row>
        );
      })}
    </Panel>
  );
}
