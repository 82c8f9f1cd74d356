import type { ChordInstrument, ExportFormat } from '../model/settings';
import type { SegmentOption } from './SegmentedControl';

export const INSTRUMENT_OPTIONS: SegmentOption<ChordInstrument>[] = [
  { value: 'guitar', label: 'Guitar', icon: 'guitar-acoustic' },
  { value: 'piano', label: 'Piano', icon: 'piano' },
];

export const FORMAT_OPTIONS: SegmentOption<ExportFormat>[] = [
  { value: 'wav', label: 'WAV' },
  { value: 'mp3_320', label: 'MP3 320' },
  { value: 'mp3_192', label: 'MP3 192' },
];
