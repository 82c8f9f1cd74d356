import { createMp3Encoder } from 'wasm-media-encoders';
import { MP3_BITRATES_KBPS } from '../../model/exportFormat';
import { createWavHeader, WAV_HEADER_BYTES } from '../../model/wavHeader';
import {
  type Encoder,
  EncoderError,
  type EncoderInput,
} from '../../services/Encoder';
import type { FileStore } from '../../services/FileStore';

const FULL_SCALE = 32_768;
const SAMPLE_RATE_OFFSET = 24;
const { max, min, round } = Math;

type FileStores = Record<EncoderInput['fileStore'], FileStore>;

interface Audio {
  sampleRate: number;
  /** Interleaved stereo. */
  samples: Int16Array;
}

export interface FakeEncoder extends Encoder {
  /** While true, a request stops at half of its progress until it is cancelled. */
  isBlocked: boolean;
}

async function readWav(files: FileStore, path: string): Promise<Audio> {
  const sizeBytes = await files.getSizeBytes(path);
  if (sizeBytes === null) {
    throw new EncoderError('invalid_input', `Cannot open ${path}`);
  }
  const { buffer } = await files.readBytes(path, 0, sizeBytes);
  return {
    sampleRate: new DataView(buffer).getUint32(SAMPLE_RATE_OFFSET, true),
    samples: new Int16Array(buffer, WAV_HEADER_BYTES),
  };
}

async function mixInputs(
  fileStores: FileStores,
  inputs: EncoderInput[],
): Promise<Audio> {
  const sources = await Promise.all(
    inputs.map(({ fileStore, path }) => readWav(fileStores[fileStore], path)),
  );
  const samples = sources[0].samples.map((_, index) => {
    const sum = sources.reduce(
      (total, source, inputIndex) =>
        total + source.samples[index] * inputs[inputIndex].gain,
      0,
    );
    return min(max(round(sum), -FULL_SCALE), FULL_SCALE - 1);
  });
  return { sampleRate: sources[0].sampleRate, samples };
}

function encodeWav({ sampleRate, samples }: Audio): Uint8Array[] {
  const frameCount = samples.length / 2;
  return [
    createWavHeader({ sampleRate, channelCount: 2, frameCount }),
    new Uint8Array(samples.buffer),
  ];
}

async function encodeMp3(
  { sampleRate, samples }: Audio,
  bitrate: 192 | 320,
): Promise<Uint8Array[]> {
  const channels = [0, 1].map(channel =>
    new Float32Array(samples.length / 2).map(
      (_, index) => samples[2 * index + channel] / FULL_SCALE,
    ),
  );
  const lame = await createMp3Encoder();
  lame.configure({
    sampleRate,
    channels: 2,
    bitrate,
    outputSampleRate: 44_100,
  });
  return [lame.encode(channels).slice(), lame.finalize()];
}

/** Writes playable files in memory. Unlike the native encoder, it clips and writes no info frame. */
export function createFakeEncoder(fileStores: FileStores): FakeEncoder {
  const encoder: FakeEncoder = {
    isBlocked: false,
    async encodeMix({ inputs, outputPath, format, signal, onProgress }) {
      const audio = await mixInputs(fileStores, inputs);
      onProgress(0.5);
      if (encoder.isBlocked && !signal.aborted) {
        await new Promise(resolve => signal.addEventListener('abort', resolve));
      }
      if (signal.aborted) {
        throw new EncoderError('cancelled', 'signal is aborted');
      }
      const bitrate = MP3_BITRATES_KBPS[format];
      const chunks = bitrate
        ? await encodeMp3(audio, bitrate)
        : encodeWav(audio);
      for (const chunk of chunks) {
        await fileStores.cacheFiles.appendBytes(outputPath, chunk);
      }
      onProgress(1);
    },
  };
  return encoder;
}
