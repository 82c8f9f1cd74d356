import { type ReactElement, useMemo } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { StemIcon } from '../../components/StemIcon';
import {
  type ExportItem,
  findMixedStems,
  setItemsSelected,
} from '../../model/exportJob';
import type { MixState } from '../../model/mix';
import { isStemSilent } from '../../model/silence';
import type { Song } from '../../model/song';
import { STEM_KINDS, STEM_LABELS } from '../../model/stem';
import {
  useGetAnalysisQuery,
  useGetWaveformsQuery,
} from '../../store/songFilesApi';
import {
  Column,
  Fill,
  Panel,
  Row,
  ScrollContent,
  Text,
} from '../../theme/primitives';
import { describeMix } from './exportText';
import { ItemRow, type ItemRowProps } from './ItemRow';

const NO_TEMPO_DESCRIPTION = 'Tempo not detected';

interface ItemListProps {
  song: Song;
  mix: MixState;
  items: ExportItem[];
  disabled: boolean;
  onChange: (items: ExportItem[]) => void;
}

export function ItemList({
  song,
  mix,
  items,
  disabled,
  onChange,
}: ItemListProps): ReactElement {
  const { data: analysis } = useGetAnalysisQuery(song.id);
  const { data: waveforms } = useGetWaveformsQuery(song.id);
  const silentStems = useMemo(
    () =>
      STEM_KINDS.filter(
        kind => waveforms && isStemSilent(waveforms.stems[kind]),
      ),
    [waveforms],
  );
  const isMixAudible = findMixedStems(mix).length > 0;
  const hasAllStems = STEM_KINDS.every(kind => items.includes(kind));
  const hasTempo = song.bpm !== null;
  const tempoColor = hasTempo ? 'accent' : 'textSecondary';
  const midiDescription =
    analysis?.chords.length === 0
      ? 'Tempo map only. No chords detected.'
      : 'Tempo map and chords';

  const getCheckboxProps = (
    item: ExportItem,
  ): Pick<ItemRowProps, 'isSelected' | 'disabled' | 'onChange'> => ({
    isSelected: items.includes(item),
    disabled,
    onChange: isSelected =>
      onChange(setItemsSelected(items, [item], isSelected)),
  });

  return (
    <ScrollContent>
      <Column>
        <RowGroup>
          <ItemRow
            icon={
              <Icon
                name="tune-vertical"
                color={isMixAudible ? 'accent' : 'textSecondary'}
              />
            }
            label="Current mix"
            description={describeMix(mix)}
            isAvailable={isMixAudible}
            {...getCheckboxProps('mix')}
          />
        </RowGroup>
        <Row>
          <Fill>
            <Text $variant="label" $color="textSecondary">
              Stems
            </Text>
          </Fill>
          <Button
            variant="text"
            label={hasAllStems ? 'Select none' : 'Select all'}
            disabled={disabled}
            onPress={() =>
              onChange(setItemsSelected(items, STEM_KINDS, !hasAllStems))
            }
          />
        </Row>
        <RowGroup>
          {STEM_KINDS.map(kind => (
            <ItemRow
              key={kind}
              icon={<StemIcon kind={kind} />}
              label={STEM_LABELS[kind]}
              description={
                silentStems.includes(kind) ? 'Not in this song' : undefined
              }
              {...getCheckboxProps(kind)}
            />
          ))}
        </RowGroup>
      </Column>
      <Section label="For music software">
        <RowGroup>
          <ItemRow
            icon={<Icon name="metronome" color={tempoColor} />}
            label="Click track"
            description={
              hasTempo ? 'In time with the stems' : NO_TEMPO_DESCRIPTION
            }
            isAvailable={hasTempo}
            {...getCheckboxProps('click')}
          />
          <ItemRow
            icon={<Icon name="midi-port" color={tempoColor} />}
            label="MIDI file"
            description={hasTempo ? midiDescription : NO_TEMPO_DESCRIPTION}
            isAvailable={hasTempo}
            {...getCheckboxProps('midi')}
          />
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}

const RowGroup = styled(Panel)`
  padding: 4px 0;
`;
