#pragma once

#include <cstdint>
#include <span>
#include <string>
#include <vector>

#include "WavReader.h"

namespace sixstem {

struct MixInput {
  std::string path;
  // Linear, from 0 to 1.
  float gain;
};

// Computes the weighted sum of WAV files with equal layouts, a block at a time.
class StemMixer {
 public:
  static constexpr uint32_t kBlockFrameCount = 16'384;

  explicit StemMixer(const std::vector<MixInput>& inputs);

  AudioLayout getLayout() const { return sources_.front().reader.getLayout(); }
  uint32_t getBlockCount() const;

  // Returns interleaved samples on the 16-bit scale, which they may exceed.
  // They are valid until the next call.
  std::span<const float> mixBlock(uint32_t blockIndex);

 private:
  struct Source {
    WavReader reader;
    float gain;
  };

  std::vector<Source> sources_;
  std::vector<int16_t> sourceSamples_;
  std::vector<float> mixSamples_;
};

}  // namespace sixstem
