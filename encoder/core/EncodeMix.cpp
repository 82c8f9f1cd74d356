#include "EncodeMix.h"

#include <algorithm>
#include <cmath>

#include "AudioWriter.h"
#include "EncoderError.h"

namespace sixstem {
namespace {

constexpr float kMinSample = INT16_MIN;
constexpr float kMaxSample = INT16_MAX;

void throwIfCancelled(const std::atomic<bool>& isCancelled) {
  if (isCancelled) {
    throw EncoderError(kCancelled, "The task was cancelled");
  }
}

// Returns the largest gain, up to 1, with which the mix fits 16 bits. Stems
// partly cancel each other, so muting one can raise the peak of the others.
float measureHeadroomGain(StemMixer& mixer,
                          const std::atomic<bool>& isCancelled) {
  float minSample = kMinSample;
  float maxSample = kMaxSample;
  for (uint32_t index = 0; index < mixer.getBlockCount(); ++index) {
    throwIfCancelled(isCancelled);
    for (const float sample : mixer.mixBlock(index)) {
      minSample = std::min(minSample, sample);
      maxSample = std::max(maxSample, sample);
    }
  }
  return std::min(kMinSample / minSample, kMaxSample / maxSample);
}

void quantizeSamples(std::span<const float> samples, float gain,
                     std::vector<int16_t>& output) {
  output.resize(samples.size());
  for (size_t index = 0; index < samples.size(); ++index) {
    output[index] = static_cast<int16_t>(std::rint(samples[index] * gain));
  }
}

}  // namespace

void encodeMix(const EncodeRequest& request,
               const std::atomic<bool>& isCancelled,
               const ProgressCallback& onProgress) {
  StemMixer mixer(request.inputs);
  const bool canClip = request.inputs.size() > 1;
  const float gain = canClip ? measureHeadroomGain(mixer, isCancelled) : 1;
  const auto writer =
      request.mp3BitrateKbps
          ? createMp3Writer(request.outputPath, mixer.getLayout(),
                            *request.mp3BitrateKbps)
          : createWavWriter(request.outputPath, mixer.getLayout());

  std::vector<int16_t> samples;
  uint32_t reportedPercent = 0;
  for (uint32_t index = 0; index < mixer.getBlockCount(); ++index) {
    throwIfCancelled(isCancelled);
    quantizeSamples(mixer.mixBlock(index), gain, samples);
    writer->writeSamples(samples);
    const uint32_t percent = (index + 1) * 100 / mixer.getBlockCount();
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100.0);
    }
  }
  writer->finishFile();
}

}  // namespace sixstem
