import { DEFAULT_MIX, getAudibleVolume, type StemBalance } from './mix';
import { STEM_KINDS } from './stem';

export interface MixPreset {
  name: string;
  balance: StemBalance;
}

function createPreset(name: string, changes: Partial<StemBalance>): MixPreset {
  const { stemVolumes, mutes, solo } = DEFAULT_MIX;
  return { name, balance: { stemVolumes, mutes, solo, ...changes } };
}

export const FULL_MIX_PRESET = createPreset('Full mix', {});
export const KARAOKE_PRESET = createPreset('Karaoke', { mutes: ['vocals'] });
export const ACAPELLA_PRESET = createPreset('Acapella', { solo: 'vocals' });

/** One preset per instrument, which mutes that instrument. */
export const BACKING_PRESETS = STEM_KINDS.filter(kind => kind !== 'vocals').map(
  kind => createPreset(`No ${kind}`, { mutes: [kind] }),
);

const MIX_PRESETS = [
  FULL_MIX_PRESET,
  KARAOKE_PRESET,
  ACAPELLA_PRESET,
  ...BACKING_PRESETS,
];

/** Returns the preset that sounds the same as balance, or null for a custom mix. */
export function findMixPreset(balance: StemBalance): MixPreset | null {
  const matchingPreset = MIX_PRESETS.find(preset =>
    STEM_KINDS.every(
      kind =>
        getAudibleVolume(preset.balance, kind) ===
        getAudibleVolume(balance, kind),
    ),
  );
  return matchingPreset ?? null;
}
