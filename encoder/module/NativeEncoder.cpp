#include "NativeEncoder.h"

#include <utility>

namespace facebook::react {
namespace {

sixstem::EncodeRequest convertRequest(const JsRequest& request) {
  std::vector<sixstem::MixInput> inputs;
  for (const JsInput& input : request.inputs) {
    inputs.push_back({input.path, static_cast<float>(input.gain)});
  }
  return {inputs, request.outputPath, request.mp3BitrateKbps};
}

void resolvePromise(TaskPromise promise,
                    const std::optional<sixstem::EncoderError>& error) {
  if (error) {
    promise.resolve(JsFailure{error->code, error->what()});
  } else {
    promise.resolve(std::nullopt);
  }
}

}  // namespace

NativeEncoder::NativeEncoder(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeEncoderCxxSpec(std::move(jsInvoker)) {}

TaskPromise NativeEncoder::startTask(jsi::Runtime& runtime, int taskId,
                                     JsRequest request,
                                     AsyncCallback<double> onProgress) {
  TaskPromise promise(runtime, jsInvoker_);
  // onProgress and promise can release JavaScript values when they are called,
  // so the task's thread only schedules those calls on the JavaScript thread.
  const auto scheduleProgress = [invoker = jsInvoker_,
                                 onProgress](double fraction) {
    invoker->invokeAsync([=](jsi::Runtime&) { onProgress(fraction); });
  };
  const auto scheduleResult = [invoker = jsInvoker_, promise](
                                  std::optional<sixstem::EncoderError> error) {
    invoker->invokeAsync(
        [=](jsi::Runtime&) { resolvePromise(promise, error); });
  };
  tasks_.startTask(taskId, convertRequest(request), scheduleProgress,
                   scheduleResult);
  return promise;
}

void NativeEncoder::cancelTask(jsi::Runtime& /*runtime*/, int taskId) {
  tasks_.cancelTask(taskId);
}

}  // namespace facebook::react
