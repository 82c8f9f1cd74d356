import type { ITokenizer } from 'strtok3';

const FORM_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const COMMON_FIELDS_BYTES = 18;
/** "COMM" in ASCII. */
const COMMON_CHUNK_ID = 0x434f4d4d;
const FLOAT80_EXPONENT_BIAS = 16383;

async function readView(
  tokenizer: ITokenizer,
  position: number,
  length: number,
): Promise<DataView> {
  const bytes = new Uint8Array(length);
  await tokenizer.peekBuffer(bytes, { position });
  return new DataView(bytes.buffer);
}

/**
 * Returns the duration of an AIFF file in seconds. Rejects if it has no COMM chunk.
 *
 * On Hermes, music-metadata finds no duration in any AIFF file: it converts the 64-bit significand
 * of the sample rate from a BigInt, and Hermes makes a BigInt of 2^63 or more a negative number.
 */
export async function readAiffDuration(tokenizer: ITokenizer): Promise<number> {
  let position = FORM_HEADER_BYTES;
  let header = await readView(tokenizer, position, CHUNK_HEADER_BYTES);
  while (header.getUint32(0) !== COMMON_CHUNK_ID) {
    const chunkBytes = header.getUint32(4);
    position += CHUNK_HEADER_BYTES + chunkBytes + (chunkBytes % 2);
    header = await readView(tokenizer, position, CHUNK_HEADER_BYTES);
  }
  const fields = await readView(
    tokenizer,
    position + CHUNK_HEADER_BYTES,
    COMMON_FIELDS_BYTES,
  );
  const frameCount = fields.getUint32(2);
  const exponent = fields.getUint16(8) - FLOAT80_EXPONENT_BIAS;
  const significand = fields.getUint32(10) / 2 ** 31;
  return frameCount / (significand * 2 ** exponent);
}
