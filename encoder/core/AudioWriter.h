#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <string>

#include "WavFormat.h"

namespace sixstem {

// Writes an audio file, which exists afterwards only if finishFile succeeded.
class AudioWriter {
 public:
  virtual ~AudioWriter() = default;

  // Appends interleaved stereo frames.
  virtual void writeSamples(std::span<int16_t> samples) = 0;
  virtual void finishFile() = 0;
};

std::unique_ptr<AudioWriter> createWavWriter(const std::string& path,
                                             AudioLayout layout);

std::unique_ptr<AudioWriter> createMp3Writer(const std::string& path,
                                             AudioLayout layout,
                                             int bitrateKbps);

}  // namespace sixstem
