#include <memory>
#include <thread>

#include "EncoderTasks.h"
#include "EncoderTest.h"

class EncoderTasksTest : public EncoderTest {
 protected:
  // The result is the task's error code, or "" on success.
  std::future<std::string> startTask(int taskId) {
    const auto result = std::make_shared<std::promise<std::string>>();
    tasks->startTask(taskId, request, onProgress, [result](const auto& error) {
      result->set_value(error ? error->code : "");
    });
    return result->get_future();
  }

  // Blocks each task at its first progress report until the promise is set.
  std::promise<void> blockTasks() {
    std::promise<void> resumption;
    onProgress = [future = resumption.get_future().share()](double) {
      future.wait();
    };
    return resumption;
  }

  std::unique_ptr<sixstem::EncoderTasks> tasks =
      std::make_unique<sixstem::EncoderTasks>();
  const std::string wav = createWav(createSweep(kFrameCount));
};

TEST_F(EncoderTasksTest, RunsTaskOnAnotherThread) {
  addInput(wav);
  auto taskThreadId = std::this_thread::get_id();
  onProgress = [&](double) { taskThreadId = std::this_thread::get_id(); };
  EXPECT_EQ(startTask(1).get(), "");
  EXPECT_NE(taskThreadId, std::this_thread::get_id());
}

TEST_F(EncoderTasksTest, ReportsErrorCode) {
  addInput("Not a WAV file");
  EXPECT_EQ(startTask(1).get(), "invalid_input");
}

TEST_F(EncoderTasksTest, ReportsUnexpectedExceptionAsEncodingFailed) {
  addInput(wav);
  onProgress = [](double) { throw std::bad_alloc(); };
  EXPECT_EQ(startTask(1).get(), "encoding_failed");
}

TEST_F(EncoderTasksTest, CancelsOnlyTaskWithGivenId) {
  addInput(wav);
  auto resumption = blockTasks();
  auto firstResult = startTask(1);
  request.outputPath = directory / "second";
  auto secondResult = startTask(2);

  tasks->cancelTask(1);
  resumption.set_value();

  EXPECT_EQ(firstResult.get(), "cancelled");
  EXPECT_EQ(secondResult.get(), "");
}

TEST_F(EncoderTasksTest, IgnoresCancellationOfUnknownTask) {
  EXPECT_NO_THROW(tasks->cancelTask(7));
}

TEST_F(EncoderTasksTest, DestructionWaitsForRunningTask) {
  addInput(wav);
  request.mp3BitrateKbps = 320;
  const auto result = startTask(1);
  tasks.reset();
  EXPECT_EQ(result.wait_for(std::chrono::seconds(0)),
            std::future_status::ready);
}

TEST_F(EncoderTasksTest, ConcurrentMp3TasksWriteIdenticalFiles) {
  addInput(wav);
  request.mp3BitrateKbps = 192;
  std::map<std::string, std::future<std::string>> resultsByPath;
  for (int taskId = 0; taskId < 8; ++taskId) {
    request.outputPath = directory / (std::to_string(taskId) + ".mp3");
    resultsByPath[request.outputPath] = startTask(taskId);
  }

  std::set<std::string> contents;
  for (auto& [path, result] : resultsByPath) {
    ASSERT_EQ(result.get(), "");
    contents.insert(readFile(path));
  }
  EXPECT_EQ(contents.size(), 1u);
}
