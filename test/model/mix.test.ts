import { calculateStemGain, DEFAULT_MIX, type MixState } from '../../model/mix';
import { findMixPreset } from '../../model/mixPresets';

type MixCase<Expected> = [Partial<MixState>, Expected];

describe('calculateStemGain', () => {
  const stemVolumes = { ...DEFAULT_MIX.stemVolumes, bass: 80 };

  it.each<MixCase<number>>([
    [{}, 0.8],
    [{ masterVolume: 50 }, 0.4],
    [{ mutes: ['bass'] }, 0],
    [{ solo: 'drums' }, 0],
    [{ solo: 'bass', mutes: ['bass'] }, 0.8],
  ])('with %j, gives a stem at volume 80 the gain %d', (changes, expected) => {
    const mix = { ...DEFAULT_MIX, stemVolumes, ...changes };

    expect(calculateStemGain(mix, 'bass')).toBeCloseTo(expected);
  });
});

describe('findMixPreset', () => {
  const { stemVolumes } = DEFAULT_MIX;

  it.each<MixCase<string | undefined>>([
    [{}, 'Full mix'],
    [{ masterVolume: 40 }, 'Full mix'],
    [{ mutes: ['vocals'] }, 'Karaoke'],
    [{ stemVolumes: { ...stemVolumes, vocals: 0 } }, 'Karaoke'],
    [{ solo: 'vocals', mutes: ['bass'] }, 'Acapella'],
    [{ mutes: ['guitar'] }, 'No guitar'],
    [{ mutes: ['guitar', 'bass'] }, undefined],
    [{ stemVolumes: { ...stemVolumes, drums: 95 } }, undefined],
  ])('names %j as %j', (changes, expectedName) => {
    expect(findMixPreset({ ...DEFAULT_MIX, ...changes })?.name).toBe(
      expectedName,
    );
  });
});
