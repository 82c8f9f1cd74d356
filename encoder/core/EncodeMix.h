#pragma once

#include <atomic>
#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "StemMixer.h"

namespace sixstem {

struct EncodeRequest {
  std::vector<MixInput> inputs;
  std::string outputPath;
  // Empty for WAV output.
  std::optional<int> mp3BitrateKbps;
};

using ProgressCallback = std::function<void(double fraction)>;

// Writes the weighted sum of request.inputs, scaled by one gain if it would
// clip. Calls onProgress at most once per percent. Throws an EncoderError on
// failure or once isCancelled is set, and then leaves no output file.
void encodeMix(const EncodeRequest& request,
               const std::atomic<bool>& isCancelled,
               const ProgressCallback& onProgress);

}  // namespace sixstem
