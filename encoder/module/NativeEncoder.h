#pragma once

#include <SixstemSpecsJSI.h>

#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "EncoderTasks.h"

namespace facebook::react {

using JsInput = NativeEncoderInput<std::string, double>;
using JsRequest =
    NativeEncoderRequest<std::vector<JsInput>, std::string, std::optional<int>>;
using JsFailure = NativeEncoderFailure<std::string, std::string>;
using TaskPromise = AsyncPromise<std::optional<JsFailure>>;

template <>
struct Bridging<JsInput> : NativeEncoderInputBridging<JsInput> {};
template <>
struct Bridging<JsRequest> : NativeEncoderRequestBridging<JsRequest> {};
template <>
struct Bridging<JsFailure> : NativeEncoderFailureBridging<JsFailure> {};

// Implements spec/NativeEncoder.ts.
class NativeEncoder : public NativeEncoderCxxSpec<NativeEncoder> {
 public:
  explicit NativeEncoder(std::shared_ptr<CallInvoker> jsInvoker);

  TaskPromise startTask(jsi::Runtime& runtime, int taskId, JsRequest request,
                        AsyncCallback<double> onProgress);
  void cancelTask(jsi::Runtime& runtime, int taskId);

 private:
  sixstem::EncoderTasks tasks_;
};

}  // namespace facebook::react
