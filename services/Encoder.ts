import type { ExportFormat } from '../model/settings';

export interface EncoderInput {
  fileStore: 'documentFiles' | 'cacheFiles';
  /** A 16-bit stereo WAV file in fileStore. */
  path: string;
  /** Linear. */
  gain: number;
}

export interface EncodeRequest {
  /** At least one; all with the same sample rate and length. */
  inputs: EncoderInput[];
  /** A path in cacheFiles. */
  outputPath: string;
  format: ExportFormat;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export type EncoderErrorCode =
  | 'cancelled'
  | 'invalid_input'
  | 'storage_full'
  | 'encoding_failed';

export class EncoderError extends Error {
  readonly code: EncoderErrorCode;

  constructor(code: EncoderErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface Encoder {
  /**
   * Writes the sum of the inputs to outputPath. If the sum would clip, one gain scales the whole
   * file. Rejects with an EncoderError, and then leaves no file.
   */
  encodeMix(request: EncodeRequest): Promise<void>;
}
