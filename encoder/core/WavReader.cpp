#include "WavReader.h"

#include "EncoderError.h"

namespace sixstem {

template <typename Value>
Value WavReader::readValue() {
  Value value;
  readBytes(&value, sizeof(value));
  return value;
}

WavReader::WavReader(const std::string& path)
    : path_(path), file_(path, std::ios::binary) {
  if (!file_) {
    throwInvalidInput("cannot be opened");
  }
  if (readValue<ChunkHeader>().id != kRiffId ||
      readValue<ChunkId>() != kWaveId) {
    throwInvalidInput("has no RIFF WAVE header");
  }

  seekChunk(kFormatId);
  const auto format = readValue<FormatChunk>();
  if (format != createFormatChunk(44'100) &&
      format != createFormatChunk(48'000)) {
    throwInvalidInput("is not 16-bit stereo PCM at 44100 or 48000 Hz");
  }

  const uint32_t dataBytes = seekChunk(kDataId);
  if (dataBytes == 0 || dataBytes % kFrameBytes != 0) {
    throwInvalidInput("has an invalid data size: " + std::to_string(dataBytes));
  }
  layout_ = {format.sampleRate, dataBytes / kFrameBytes};
  dataOffset_ = file_.tellg();
}

void WavReader::readSamples(uint32_t frameIndex, std::span<int16_t> samples) {
  file_.seekg(dataOffset_ + std::streamoff{frameIndex} * kFrameBytes);
  readBytes(samples.data(), samples.size_bytes());
}

void WavReader::readBytes(void* destination, size_t byteCount) {
  if (!file_.read(static_cast<char*>(destination), byteCount)) {
    throwInvalidInput("is truncated or unreadable");
  }
}

uint32_t WavReader::seekChunk(ChunkId id) {
  file_.seekg(sizeof(ChunkHeader) + sizeof(kWaveId));
  while (true) {
    const auto header = readValue<ChunkHeader>();
    if (header.id == id) {
      return header.sizeBytes;
    }
    // A chunk of odd size is followed by one padding byte.
    file_.seekg(std::streamoff{header.sizeBytes} + header.sizeBytes % 2,
                std::ios::cur);
  }
}

void WavReader::throwInvalidInput(const std::string& reason) const {
  throw EncoderError(kInvalidInput, path_ + " " + reason);
}

}  // namespace sixstem
