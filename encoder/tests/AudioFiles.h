#pragma once

#include <cstdint>
#include <filesystem>
#include <set>
#include <string>
#include <vector>

// Interleaved stereo.
using Samples = std::vector<int16_t>;

// Returns full-scale noise that depends only on seed.
Samples createNoise(size_t frameCount, unsigned seed = 1);

// Returns a rising tone, which correlates with itself only without a shift. The
// right channel has 1.5 times the frequency of the left.
Samples createSweep(size_t frameCount);

std::string createChunk(const std::string& id, const std::string& content);
std::string createFormatChunk(int sampleRate, int channelCount = 2,
                              int bitsPerSample = 16);
std::string createDataChunk(const Samples& samples);
std::string createRiff(const std::string& chunks);
std::string createWav(const Samples& samples, int sampleRate = 44'100);

std::string readFile(const std::filesystem::path& path);
Samples readWavSamples(const std::filesystem::path& path);

struct DecodedMp3 {
  Samples samples;
  long sampleRate = 0;
  // The distinct bitrates of the frames.
  std::set<int> bitratesKbps;
};

// Decodes with mpg123, which removes the delay and padding of an info frame.
DecodedMp3 decodeMp3(const std::filesystem::path& path);

double calculateSignalToNoiseDb(const Samples& expected, const Samples& actual);
