#include <tuple>

#include "EncoderTest.h"

// The parameters are the bitrate in kbps and the sample rate.
class Mp3OutputTest : public EncoderTest,
                      public testing::WithParamInterface<std::tuple<int, int>> {
 protected:
  DecodedMp3 encodeAndDecode(const Samples& samples) {
    addInput(createWav(samples, sampleRate));
    request.mp3BitrateKbps = bitrateKbps;
    runRequest();
    return decodeMp3(request.outputPath);
  }

  const int bitrateKbps = std::get<0>(GetParam());
  const int sampleRate = std::get<1>(GetParam());
  const Samples sweep = createSweep(kFrameCount);
};

INSTANTIATE_TEST_SUITE_P(Formats, Mp3OutputTest,
                         testing::Combine(testing::Values(192, 320),
                                          testing::Values(44'100, 48'000)));

TEST_P(Mp3OutputTest, EveryFrameHasRequestedBitrate) {
  EXPECT_EQ(encodeAndDecode(sweep).bitratesKbps, std::set{bitrateKbps});
}

TEST_P(Mp3OutputTest, KeepsSampleRate) {
  EXPECT_EQ(encodeAndDecode(sweep).sampleRate, sampleRate);
}

TEST_P(Mp3OutputTest, StartsWithLameInfoFrame) {
  encodeAndDecode(sweep);
  const std::string content = readFile(request.outputPath);
  EXPECT_EQ(content.substr(36, 4), "Info");
  EXPECT_EQ(content.substr(156, 4), "LAME");
}

TEST_P(Mp3OutputTest, KeepsLength) {
  EXPECT_EQ(encodeAndDecode(sweep).samples.size(), sweep.size());
}

TEST_P(Mp3OutputTest, KeepsLengthShorterThanOneMp3Frame) {
  EXPECT_EQ(encodeAndDecode(createSweep(10)).samples.size(), 20u);
}

// A shift of one frame lowers the ratio to about 14 dB.
TEST_P(Mp3OutputTest, IsAlignedWithInputToTheSample) {
  EXPECT_GT(calculateSignalToNoiseDb(sweep, encodeAndDecode(sweep).samples),
            25);
}

// A level change of 1% lowers the ratio to 40 dB.
TEST_P(Mp3OutputTest, KeepsLevel) {
  EXPECT_GT(calculateSignalToNoiseDb(sweep, encodeAndDecode(sweep).samples),
            40);
}

TEST_P(Mp3OutputTest, SilenceStaysSilent) {
  const Samples silence(2 * kFrameCount);
  EXPECT_EQ(encodeAndDecode(silence).samples, silence);
}
