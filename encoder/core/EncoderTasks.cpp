#include "EncoderTasks.h"

#include <chrono>

namespace sixstem {
namespace {

std::optional<EncoderError> tryEncodeMix(const EncodeRequest& request,
                                         const std::atomic<bool>& isCancelled,
                                         const ProgressCallback& onProgress) {
  try {
    encodeMix(request, isCancelled, onProgress);
    return std::nullopt;
  } catch (const EncoderError& error) {
    return error;
  } catch (const std::exception& error) {
    return EncoderError(kEncodingFailed, error.what());
  }
}

}  // namespace

EncoderTasks::~EncoderTasks() {
  for (const auto& [taskId, task] : tasks_) {
    cancelTask(taskId);
  }
}

void EncoderTasks::startTask(int taskId, EncodeRequest request,
                             ProgressCallback onProgress,
                             CompletionCallback onCompletion) {
  std::erase_if(tasks_, [](const auto& entry) {
    return entry.second.completion.wait_for(std::chrono::seconds(0)) ==
           std::future_status::ready;
  });

  const auto isCancelled = std::make_shared<std::atomic<bool>>(false);
  const auto runTask = [=] {
    onCompletion(tryEncodeMix(request, *isCancelled, onProgress));
  };
  tasks_.emplace(taskId,
                 Task{isCancelled, std::async(std::launch::async, runTask)});
}

void EncoderTasks::cancelTask(int taskId) {
  if (tasks_.contains(taskId)) {
    *tasks_.at(taskId).isCancelled = true;
  }
}

}  // namespace sixstem
