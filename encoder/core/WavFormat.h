#pragma once

#include <array>
#include <bit>
#include <cstdint>

namespace sixstem {

static_assert(std::endian::native == std::endian::little,
              "WAV structures and samples are copied without byte swapping");

inline constexpr uint16_t kChannelCount = 2;
inline constexpr uint16_t kFrameBytes = kChannelCount * sizeof(int16_t);

// The dimensions of 16-bit stereo audio.
struct AudioLayout {
  uint32_t sampleRate = 0;
  uint32_t frameCount = 0;

  bool operator==(const AudioLayout&) const = default;
};

using ChunkId = std::array<char, 4>;

inline constexpr ChunkId kRiffId{'R', 'I', 'F', 'F'};
inline constexpr ChunkId kWaveId{'W', 'A', 'V', 'E'};
inline constexpr ChunkId kFormatId{'f', 'm', 't', ' '};
inline constexpr ChunkId kDataId{'d', 'a', 't', 'a'};

struct ChunkHeader {
  ChunkId id;
  uint32_t sizeBytes;
};

struct FormatChunk {
  uint16_t encoding;
  uint16_t channelCount;
  uint32_t sampleRate;
  uint32_t bytesPerSecond;
  uint16_t frameBytes;
  uint16_t bitsPerSample;

  bool operator==(const FormatChunk&) const = default;
};

static_assert(sizeof(ChunkHeader) == 8 && sizeof(FormatChunk) == 16);

// Returns the format chunk of 16-bit stereo integer PCM.
constexpr FormatChunk createFormatChunk(uint32_t sampleRate) {
  return {.encoding = 1,
          .channelCount = kChannelCount,
          .sampleRate = sampleRate,
          .bytesPerSecond = sampleRate * kFrameBytes,
          .frameBytes = kFrameBytes,
          .bitsPerSample = 16};
}

}  // namespace sixstem
