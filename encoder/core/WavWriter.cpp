#include "AudioWriter.h"
#include "OutputFile.h"

namespace sixstem {
namespace {

struct WavHeader {
  ChunkHeader riff;
  ChunkId formType;
  ChunkHeader formatHeader;
  FormatChunk format;
  ChunkHeader dataHeader;
};

static_assert(sizeof(WavHeader) == 44);

class WavWriter : public AudioWriter {
 public:
  WavWriter(const std::string& path, AudioLayout layout) : file_(path) {
    const uint32_t dataBytes = layout.frameCount * kFrameBytes;
    const uint32_t metadataBytes = sizeof(WavHeader) - sizeof(ChunkHeader);
    const WavHeader header{.riff = {kRiffId, metadataBytes + dataBytes},
                           .formType = kWaveId,
                           .formatHeader = {kFormatId, sizeof(FormatChunk)},
                           .format = createFormatChunk(layout.sampleRate),
                           .dataHeader = {kDataId, dataBytes}};
    file_.writeBytes(&header, sizeof(header));
  }

  void writeSamples(std::span<int16_t> samples) override {
    file_.writeBytes(samples.data(), samples.size_bytes());
  }

  void finishFile() override { file_.commitFile(); }

 private:
  OutputFile file_;
};

}  // namespace

std::unique_ptr<AudioWriter> createWavWriter(const std::string& path,
                                             AudioLayout layout) {
  return std::make_unique<WavWriter>(path, layout);
}

}  // namespace sixstem
