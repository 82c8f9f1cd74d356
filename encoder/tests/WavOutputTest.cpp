#include <algorithm>

#include "EncoderTest.h"

using WavOutputTest = EncoderTest;

TEST_F(WavOutputTest, StemIsBitIdentical) {
  const std::string stem = createWav(createNoise(kFrameCount));
  addInput(stem);
  runRequest();
  EXPECT_TRUE(readFile(request.outputPath) == stem);
}

TEST_F(WavOutputTest, KeepsSampleRateOf48000) {
  const std::string stem = createWav({1, 2}, 48'000);
  addInput(stem);
  runRequest();
  EXPECT_EQ(readFile(request.outputPath), stem);
}

TEST_F(WavOutputTest, SkipsMetadataChunks) {
  addInput(createRiff(createChunk("JUNK", "odd") + createFormatChunk(44'100) +
                      createDataChunk({1, 2}) + createChunk("LIST", "INFO")));
  runRequest();
  EXPECT_EQ(readFile(request.outputPath), createWav({1, 2}));
}

TEST_F(WavOutputTest, WritesToUnicodePath) {
  addInput(createWav({1, 2}));
  request.outputPath = directory / "港の灯り 🎸 100% (F#m).wav";
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({1, 2}));
}

TEST_F(WavOutputTest, MixIsSumWeightedByGains) {
  addInput(createWav({1000, -1000}), 1);
  addInput(createWav({400, 800}), 0.5);
  addInput(createWav({9000, 9000}), 0);
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({1200, -600}));
}

TEST_F(WavOutputTest, MixRoundsToNearestSample) {
  addInput(createWav({7, -7, 3, -3}), 0.1);
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({1, -1, 0, 0}));
}

TEST_F(WavOutputTest, MixAtFullScaleIsNotAttenuated) {
  addInput(createWav({30'000, -30'000}));
  addInput(createWav({2767, -2768}));
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({32'767, -32'768}));
}

TEST_F(WavOutputTest, PositivePeakInLastBlockScalesWholeMix) {
  Samples stem(2 * kFrameCount, 1000);
  stem.back() = 32'767;
  addInput(createWav(stem));
  addInput(createWav(stem));
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), stem);
}

TEST_F(WavOutputTest, NegativePeakScalesWholeMix) {
  addInput(createWav({-32'768, 500}));
  addInput(createWav({-8192, 500}));
  runRequest();
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({-32'768, 800}));
}

TEST_F(WavOutputTest, ProgressIncreasesToOneInAtMost100Steps) {
  addInput(createWav(Samples(2 * 150 * sixstem::StemMixer::kBlockFrameCount)));
  std::vector<double> fractions;
  onProgress = [&](double fraction) { fractions.push_back(fraction); };
  runRequest();
  ASSERT_EQ(fractions.size(), 100u);
  EXPECT_TRUE(std::is_sorted(fractions.begin(), fractions.end()));
  EXPECT_EQ(fractions.back(), 1);
}
