import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import { resolveMetronomeTiming } from '../../../model/beatGrid';
import {
  type CountInBarCount,
  DEFAULT_MIX,
  METRONOME_VOLUME_RANGE,
  type MetronomeSubdivision,
  type MetronomeTiming,
} from '../../../model/mix';
import type { Song } from '../../../model/song';
import { useGetAnalysisQuery } from '../../../store/songFilesApi';
import { useChangeMix, useMixSelector } from '../mixHooks';
import { formatVolume } from '../playerText';

const SUBDIVISION_OPTIONS: SegmentOption<MetronomeSubdivision>[] = [
  { value: 'half', label: 'Half' },
  { value: 'beat', label: 'Every beat' },
  { value: 'double', label: 'Double' },
];

const TIMING_OPTIONS: SegmentOption<MetronomeTiming>[] = [
  { value: 'steady', label: 'Steady' },
  { value: 'follow', label: 'Follow the song' },
];

const COUNT_IN_OPTIONS: SegmentOption<CountInBarCount>[] = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
];

export function MetronomeSettings({ song }: { song: Song }): ReactElement {
  const changeMix = useChangeMix(song.id);
  const settings = useMixSelector(song.id, mix => mix);
  const { data: analysis } = useGetAnalysisQuery(song.id);
  const timing = analysis
    ? resolveMetronomeTiming(song, analysis, settings.metronomeTiming)
    : 'steady';
  return (
    <>
      <Section label="Volume">
        <Slider
          aria-label="Metronome volume"
          isContinuous
          range={METRONOME_VOLUME_RANGE}
          value={settings.metronomeVolume}
          defaultValue={DEFAULT_MIX.metronomeVolume}
          formatValue={formatVolume}
          onChange={metronomeVolume => changeMix({ metronomeVolume })}
        />
      </Section>
      <Section label="Clicks">
        <SegmentedControl
          aria-label="Clicks"
          options={SUBDIVISION_OPTIONS}
          value={settings.metronomeSubdivision}
          onChange={metronomeSubdivision => changeMix({ metronomeSubdivision })}
        />
      </Section>
      <Section label="Timing">
        <SegmentedControl
          aria-label="Timing"
          options={TIMING_OPTIONS}
          value={timing}
          onChange={metronomeTiming => changeMix({ metronomeTiming })}
        />
      </Section>
      <Section label="Count-in">
        <SegmentedControl
          aria-label="Count-in"
          options={COUNT_IN_OPTIONS}
          value={settings.countInBarCount}
          onChange={countInBarCount => changeMix({ countInBarCount })}
        />
      </Section>
    </>
  );
}
