#include "AudioFiles.h"

#include <mpg123.h>

#include <cmath>
#include <cstring>
#include <fstream>
#include <memory>
#include <random>
#include <stdexcept>

namespace {

constexpr size_t kWavHeaderBytes = 44;

std::string encodeInteger(size_t value, int byteCount) {
  std::string bytes;
  for (int index = 0; index < byteCount; ++index) {
    bytes += static_cast<char>(value >> (8 * index));
  }
  return bytes;
}

}  // namespace

Samples createNoise(size_t frameCount, unsigned seed) {
  std::mt19937 generator(seed);
  Samples samples(2 * frameCount);
  for (int16_t& sample : samples) {
    sample = static_cast<int16_t>(generator());
  }
  return samples;
}

Samples createSweep(size_t frameCount) {
  Samples samples;
  for (size_t index = 0; index < frameCount; ++index) {
    const double phase = 0.05 * index + 2e-6 * index * index;
    samples.push_back(static_cast<int16_t>(16'000 * std::sin(phase)));
    samples.push_back(static_cast<int16_t>(16'000 * std::sin(1.5 * phase)));
  }
  return samples;
}

std::string createChunk(const std::string& id, const std::string& content) {
  const std::string padding(content.size() % 2, '\0');
  return id + encodeInteger(content.size(), 4) + content + padding;
}

std::string createFormatChunk(int sampleRate, int channelCount,
                              int bitsPerSample) {
  const int frameBytes = channelCount * bitsPerSample / 8;
  return createChunk("fmt ", encodeInteger(1, 2) +
                                 encodeInteger(channelCount, 2) +
                                 encodeInteger(sampleRate, 4) +
                                 encodeInteger(sampleRate * frameBytes, 4) +
                                 encodeInteger(frameBytes, 2) +
                                 encodeInteger(bitsPerSample, 2));
}

std::string createDataChunk(const Samples& samples) {
  const auto* bytes = reinterpret_cast<const char*>(samples.data());
  return createChunk("data", {bytes, bytes + samples.size() * sizeof(int16_t)});
}

std::string createRiff(const std::string& chunks) {
  return createChunk("RIFF", "WAVE" + chunks);
}

std::string createWav(const Samples& samples, int sampleRate) {
  return createRiff(createFormatChunk(sampleRate) + createDataChunk(samples));
}

std::string readFile(const std::filesystem::path& path) {
  std::string content(std::filesystem::file_size(path), '\0');
  std::ifstream(path, std::ios::binary).read(content.data(), content.size());
  return content;
}

Samples readWavSamples(const std::filesystem::path& path) {
  const std::string data = readFile(path).substr(kWavHeaderBytes);
  Samples samples(data.size() / sizeof(int16_t));
  std::memcpy(samples.data(), data.data(), data.size());
  return samples;
}

DecodedMp3 decodeMp3(const std::filesystem::path& path) {
  const std::unique_ptr<mpg123_handle, decltype(&mpg123_delete)> decoder(
      mpg123_new(nullptr, nullptr), mpg123_delete);
  DecodedMp3 mp3;
  if (mpg123_open_fixed(decoder.get(), path.c_str(), MPG123_STEREO,
                        MPG123_ENC_SIGNED_16) != MPG123_OK) {
    throw std::runtime_error(mpg123_strerror(decoder.get()));
  }
  unsigned char* bytes = nullptr;
  size_t byteCount = 0;
  while (mpg123_decode_frame(decoder.get(), nullptr, &bytes, &byteCount) ==
         MPG123_OK) {
    mpg123_frameinfo frame;
    mpg123_info(decoder.get(), &frame);
    mp3.sampleRate = frame.rate;
    mp3.bitratesKbps.insert(frame.bitrate);
    const auto* samples = reinterpret_cast<const int16_t*>(bytes);
    mp3.samples.insert(mp3.samples.end(), samples,
                       samples + byteCount / sizeof(int16_t));
  }
  return mp3;
}

double calculateSignalToNoiseDb(const Samples& expected,
                                const Samples& actual) {
  double signalEnergy = 0;
  double noiseEnergy = 0;
  for (size_t index = 0; index < expected.size(); ++index) {
    signalEnergy += std::pow(expected[index], 2);
    noiseEnergy += std::pow(actual.at(index) - expected[index], 2);
  }
  return 10 * std::log10(signalEnergy / noiseEnergy);
}
