import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { StemIcon } from '../../../components/StemIcon';
import {
  ACAPELLA_PRESET,
  BACKING_PRESETS,
  findMixPreset,
  FULL_MIX_PRESET,
  KARAOKE_PRESET,
  type MixPreset,
} from '../../../model/mixPresets';
import { STEM_LABELS } from '../../../model/stem';
import { Column, Row } from '../../../theme/primitives';
import { useChangeMix, useMixSelector } from '../mixHooks';
import type { ToolSheetProps } from '../toolProps';
import { PresetTile } from './PresetTile';

const MAIN_TILES = [
  { preset: FULL_MIX_PRESET, icon: 'album', description: 'Everything' },
  {
    preset: KARAOKE_PRESET,
    icon: 'microphone-variant-off',
    description: 'No vocals',
  },
  {
    preset: ACAPELLA_PRESET,
    icon: 'microphone-variant',
    description: 'Only vocals',
  },
] as const;

export function PresetSheet({ song, onClose }: ToolSheetProps): ReactElement {
  const changeMix = useChangeMix(song.id);
  const activePreset = useMixSelector(song.id, findMixPreset);

  function applyPreset(preset: MixPreset): void {
    changeMix(preset.balance);
    onClose();
  }

  return (
    <Sheet
      title="Mix"
      subtitle={
        activePreset
          ? 'Set all six stems with one tap'
          : 'A preset replaces your custom levels'
      }
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="Mix presets" $gap={20}>
        <Row $gap={8}>
          {MAIN_TILES.map(({ preset, icon, description }) => (
            <PresetTile
              key={preset.name}
              aria-label={preset.name}
              icon={<Icon name={icon} size={28} color="accent" />}
              title={preset.name}
              description={description}
              isSelected={preset === activePreset}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </Row>
        <Section label="Play along without">
          <Row $gap={8}>
            {BACKING_PRESETS.map(preset => {
              const [mutedKind] = preset.balance.mutes;
              return (
                <PresetTile
                  key={preset.name}
                  aria-label={`Without ${mutedKind}`}
                  icon={<StemIcon kind={mutedKind} />}
                  title={STEM_LABELS[mutedKind]}
                  isSelected={preset === activePreset}
                  onPress={() => applyPreset(preset)}
                />
              );
            })}
          </Row>
        </Section>
      </Column>
    </Sheet>
  );
}
