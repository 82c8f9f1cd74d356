import { createExportFileName } from '../../model/exportFileName';
import { EXPORT_ITEMS } from '../../model/exportJob';
import { DEFAULT_MIX, type MixState } from '../../model/mix';

const SONG = { title: 'Harbour Lights', bpm: 96.2, key: 'A minor' };

function createVocalsName(title: string) {
  const song = { title, bpm: null, key: null };
  return createExportFileName(song, DEFAULT_MIX, 'vocals', 'wav');
}

describe('createExportFileName', () => {
  it('joins the title, stem, tempo and key', () => {
    expect(createExportFileName(SONG, DEFAULT_MIX, 'vocals', 'wav')).toBe(
      'Harbour Lights - Vocals (96 BPM, Am).wav',
    );
  });

  it('omits an undetected tempo', () => {
    const song = { ...SONG, bpm: null, key: 'F# major' };
    expect(createExportFileName(song, DEFAULT_MIX, 'bass', 'mp3_320')).toBe(
      'Harbour Lights - Bass (F#).mp3',
    );
  });

  it.each<[Partial<MixState>, string]>([
    [{ mutes: ['vocals'] }, 'Karaoke'],
    [{ mutes: ['vocals', 'bass'] }, 'Mix'],
  ])('names the mix %j "%s"', (changes, expectedName) => {
    const mix = { ...DEFAULT_MIX, ...changes };
    expect(createExportFileName(SONG, mix, 'mix', 'wav')).toBe(
      `Harbour Lights - ${expectedName} (96 BPM, Am).wav`,
    );
  });

  it.each([
    ['slashes', 'AC/DC \\ live', 'AC-DC - live'],
    ['a relative path', '../../songs', 'songs'],
    ['reserved characters', 'Why? "Part 2": <demo>*', 'Why Part 2 demo'],
    ['control characters', 'Line\nbreak\u0000', 'Line break'],
    ['a direction override', 'Reversed\u202Evaw', 'Reversed vaw'],
    ['a lone surrogate', 'Lone \uD83C surrogate', 'Lone surrogate'],
    ['emoji and punctuation', "Don't 🎸 100% #1 港", "Don't 🎸 100% #1 港"],
    ['no usable character', '???', 'Song'],
  ])('handles a title with %s', (_, title, expectedTitle) => {
    expect(createVocalsName(title)).toBe(`${expectedTitle} - Vocals.wav`);
  });

  it.each(['港', '🎸'])('fits 255 bytes for a title of 120 × %s', character => {
    const song = { ...SONG, title: character.repeat(120) };
    const byteCounts = EXPORT_ITEMS.map(item =>
      Buffer.byteLength(createExportFileName(song, DEFAULT_MIX, item, 'wav')),
    );
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(255);
  });

  it('truncates between characters', () => {
    expect(createVocalsName(`a${'🎸'.repeat(100)}`)).toMatch(
      /^a🎸+ - Vocals\.wav$/u,
    );
  });
});
