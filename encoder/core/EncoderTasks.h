#pragma once

#include <atomic>
#include <functional>
#include <future>
#include <map>
#include <memory>
#include <optional>

#include "EncodeMix.h"
#include "EncoderError.h"

namespace sixstem {

// Runs each request on its own thread. Call the methods from one thread.
// Destruction cancels the running tasks and waits for them.
class EncoderTasks {
 public:
  using CompletionCallback = std::function<void(std::optional<EncoderError>)>;

  ~EncoderTasks();

  // taskId must be unique. The callbacks run on the task's thread.
  void startTask(int taskId, EncodeRequest request, ProgressCallback onProgress,
                 CompletionCallback onCompletion);

  // Has no effect on a finished task.
  void cancelTask(int taskId);

 private:
  struct Task {
    std::shared_ptr<std::atomic<bool>> isCancelled;
    // A future from std::async, whose destructor waits for the task.
    std::future<void> completion;
  };

  std::map<int, Task> tasks_;
};

}  // namespace sixstem
