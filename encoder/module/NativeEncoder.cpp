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

}  // namespace

NativeEncoder::NativeEncoder(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeEncoderCxxSpec(std::move(jsInvoker)) {}

AsyncPromise<std::optional<JsFailure>> NativeEncoder::startTask(
    jsi::Runtime& runtime, int taskId, JsRequest request,
    AsyncCallback<double> onProgress) {
  AsyncPromise<std::optional<JsFailure>> promise(runtime, jsInvoker_);
  auto onCompletion =
      [promise](std::optional<sixstem::EncoderError> error) mutable {
        if (error) {
          promise.resolve(JsFailure{error->code, error->what()});
        } else {
          promise.resolve(std::nullopt);
        }
      };
  tasks_.startTask(taskId, convertRequest(request), onProgress, onCompletion);
  return promise;
}

void NativeEncoder::cancelTask(jsi::Runtime& /*runtime*/, int taskId) {
  tasks_.cancelTask(taskId);
}

}  // namespace facebook::react
