#include "StemMixer.h"

#include <algorithm>

#include "EncoderError.h"

namespace sixstem {

StemMixer::StemMixer(const std::vector<MixInput>& inputs) {
  if (inputs.empty()) {
    throw EncoderError(kInvalidInput, "inputs must not be empty");
  }
  for (const auto& [path, gain] : inputs) {
    if (!(gain >= 0 && gain <= 1)) {
      throw EncoderError(kInvalidInput,
                         "gain must be in [0, 1], got " + std::to_string(gain));
    }
    sources_.push_back({WavReader(path), gain});
    if (sources_.back().reader.getLayout() != getLayout()) {
      throw EncoderError(kInvalidInput,
                         path + " differs in sample rate or length from " +
                             inputs.front().path);
    }
  }
}

uint32_t StemMixer::getBlockCount() const {
  return (getLayout().frameCount + kBlockFrameCount - 1) / kBlockFrameCount;
}

std::span<const float> StemMixer::mixBlock(uint32_t blockIndex) {
  const uint32_t frameIndex = blockIndex * kBlockFrameCount;
  const uint32_t frameCount =
      std::min(kBlockFrameCount, getLayout().frameCount - frameIndex);
  const size_t sampleCount = frameCount * kChannelCount;
  sourceSamples_.resize(sampleCount);
  mixSamples_.assign(sampleCount, 0);
  for (Source& source : sources_) {
    source.reader.readSamples(frameIndex, sourceSamples_);
    const float gain = source.gain;
    for (size_t index = 0; index < sampleCount; ++index) {
      mixSamples_[index] += gain * sourceSamples_[index];
    }
  }
  return mixSamples_;
}

}  // namespace sixstem
