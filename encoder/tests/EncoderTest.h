#pragma once

#include <gtest/gtest.h>
#include <unistd.h>

#include <filesystem>
#include <fstream>

#include "AudioFiles.h"
#include "EncodeMix.h"
#include "EncoderError.h"

// Several of the mixer's blocks and a partial one.
inline constexpr size_t kFrameCount = 50'001;

// Gives each test a temporary directory and a request for WAV output in it.
class EncoderTest : public testing::Test {
 protected:
  EncoderTest() {
    std::string pattern = testing::TempDir() + "encoder-XXXXXX";
    directory = mkdtemp(pattern.data());
    request.outputPath = directory / "output";
  }

  ~EncoderTest() override { std::filesystem::remove_all(directory); }

  void addInput(const std::string& content, float gain = 1) {
    const auto path = directory / std::to_string(request.inputs.size());
    std::ofstream(path, std::ios::binary) << content;
    request.inputs.push_back({path, gain});
  }

  void runRequest() { sixstem::encodeMix(request, isCancelled, onProgress); }

  // Runs the request, which must fail with expectedCode and leave no output.
  void expectFailure(const std::string& expectedCode) {
    try {
      runRequest();
      ADD_FAILURE() << "Expected an EncoderError with code " << expectedCode;
    } catch (const sixstem::EncoderError& error) {
      EXPECT_EQ(error.code, expectedCode) << error.what();
    }
    EXPECT_FALSE(std::filesystem::exists(request.outputPath));
  }

  std::filesystem::path directory;
  sixstem::EncodeRequest request;
  std::atomic<bool> isCancelled = false;
  sixstem::ProgressCallback onProgress = [](double) {};
};
