export type ChordInstrument = 'guitar' | 'piano';
export type ExportFormat = 'wav' | 'mp3_320' | 'mp3_192';
export type Appearance = 'dark' | 'light' | 'system';
export type LibraryOrder = 'recent' | 'title' | 'duration' | 'tempo';

export interface Settings {
  /** Random UUID that owns this installation's jobs; assigned on first start. */
  deviceId: string;
  defaultInstrument: ChordInstrument;
  defaultFormat: ExportFormat;
  diagnosticsOn: boolean;
  appearance: Appearance;
  leftHandedOn: boolean;
  libraryOrder: LibraryOrder;
  /** null selects the build's default address. */
  serverUrl: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  deviceId: '',
  defaultInstrument: 'guitar',
  defaultFormat: 'wav',
  diagnosticsOn: false,
  appearance: 'dark',
  leftHandedOn: false,
  libraryOrder: 'recent',
  serverUrl: null,
};
