#pragma once

#include <cstdint>
#include <fstream>
#include <span>
#include <string>

#include "WavFormat.h"

namespace sixstem {

// Reads a 16-bit stereo WAV file at 44.1 or 48 kHz. Any other content, and a
// file shorter than its header declares, throws an EncoderError.
class WavReader {
 public:
  explicit WavReader(const std::string& path);

  AudioLayout getLayout() const { return layout_; }

  // Fills samples with interleaved frames, starting at frameIndex.
  void readSamples(uint32_t frameIndex, std::span<int16_t> samples);

 private:
  template <typename Value>
  Value readValue();
  void readBytes(void* destination, size_t byteCount);
  // Moves to the content of the first chunk with id and returns its size.
  uint32_t seekChunk(ChunkId id);
  [[noreturn]] void throwInvalidInput(const std::string& reason) const;

  std::string path_;
  std::ifstream file_;
  AudioLayout layout_;
  std::streamoff dataOffset_ = 0;
};

}  // namespace sixstem
