#include <cmath>

#include "EncoderTest.h"

using InvalidInputTest = EncoderTest;

TEST_F(InvalidInputTest, RejectsEmptyInputList) {
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsMissingFile) {
  request.inputs.push_back({directory / "missing.wav", 1});
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsFileWithoutRiffHeader) {
  addInput("<html><body>502 Bad Gateway</body></html>");
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsTruncationAtEveryByte) {
  const std::string wav = createWav({1, 2, 3, 4});
  for (size_t byteCount = 0; byteCount < wav.size(); ++byteCount) {
    SCOPED_TRACE(byteCount);
    request.inputs.clear();
    addInput(wav.substr(0, byteCount));
    expectFailure("invalid_input");
  }
}

TEST_F(InvalidInputTest, RejectsChunkLargerThanFile) {
  addInput(createRiff("JUNK\xFF\xFF\xFF\xFF" + createFormatChunk(44'100) +
                      createDataChunk({1, 2})));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsMono) {
  addInput(createRiff(createFormatChunk(44'100, 1) + createDataChunk({1, 2})));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, Rejects24BitSamples) {
  addInput(createRiff(createFormatChunk(44'100, 2, 24) +
                      createDataChunk(Samples(6))));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsUnsupportedSampleRate) {
  addInput(createWav({1, 2}, 22'050));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsEmptyDataChunk) {
  addInput(createWav({}));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsPartialFrame) {
  addInput(createWav({1, 2, 3}));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsDifferentSampleRates) {
  addInput(createWav({1, 2}, 44'100));
  addInput(createWav({1, 2}, 48'000));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsDifferentLengths) {
  addInput(createWav({1, 2}));
  addInput(createWav({1, 2, 3, 4}));
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsGainAboveOne) {
  addInput(createWav({1, 2}), 1.5);
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsNanGain) {
  addInput(createWav({1, 2}), NAN);
  expectFailure("invalid_input");
}

TEST_F(InvalidInputTest, RejectsBitrateThatMp3Lacks) {
  addInput(createWav({1, 2}));
  request.mp3BitrateKbps = 200;
  expectFailure("encoding_failed");
}

// The parameter is true for MP3 output and false for WAV.
class OutputFailureTest : public EncoderTest,
                          public testing::WithParamInterface<bool> {
 protected:
  OutputFailureTest() {
    if (GetParam()) {
      request.mp3BitrateKbps = 192;
    }
  }
};

INSTANTIATE_TEST_SUITE_P(Formats, OutputFailureTest, testing::Bool());

TEST_P(OutputFailureTest, ReportsMissingOutputDirectory) {
  addInput(createWav({1, 2}));
  request.outputPath = directory / "missing" / "output";
  expectFailure("encoding_failed");
}

TEST_P(OutputFailureTest, CancellationDeletesPartialOutput) {
  addInput(createWav(createSweep(kFrameCount)));
  onProgress = [&](double) { isCancelled = true; };
  expectFailure("cancelled");
}

TEST_P(OutputFailureTest, TruncatedLastBlockDeletesPartialOutput) {
  const std::string wav = createWav(createSweep(kFrameCount));
  addInput(wav.substr(0, wav.size() - 4));
  expectFailure("invalid_input");
}

// Every write to /dev/full fails with ENOSPC.
class FullDiskTest : public OutputFailureTest {
 protected:
  void SetUp() override {
    if (!std::filesystem::exists("/dev/full")) {
      GTEST_SKIP() << "This system has no /dev/full";
    }
    std::filesystem::create_symlink("/dev/full", request.outputPath);
  }
};

INSTANTIATE_TEST_SUITE_P(Formats, FullDiskTest, testing::Bool());

TEST_P(FullDiskTest, ReportsFailedWrite) {
  addInput(createWav(createSweep(kFrameCount)));
  expectFailure("storage_full");
}

TEST_P(FullDiskTest, ReportsFailedFinalFlush) {
  addInput(createWav({1, 2}));
  expectFailure("storage_full");
}
