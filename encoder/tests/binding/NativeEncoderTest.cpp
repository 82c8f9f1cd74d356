#include <jsc/JSCRuntime.h>

#include <condition_variable>
#include <mutex>
#include <queue>

#include "EncoderTest.h"
#include "NativeEncoder.h"

namespace facebook::react {

// Queues calls for the test's thread, which acts as the JavaScript thread.
class QueueInvoker : public CallInvoker {
 public:
  void invokeAsync(CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    calls_.push(std::move(call));
    callQueued_.notify_one();
  }

  void invokeSync(CallFunc&&) override { FAIL() << "Unexpected invokeSync"; }

  CallFunc waitForCall() {
    std::unique_lock lock(mutex_);
    if (!callQueued_.wait_for(lock, std::chrono::minutes(1),
                              [&] { return !calls_.empty(); })) {
      throw std::runtime_error("Timeout waiting for invokeAsync");
    }
    CallFunc call = std::move(calls_.front());
    calls_.pop();
    return call;
  }

 private:
  std::mutex mutex_;
  std::condition_variable callQueued_;
  std::queue<CallFunc> calls_;
};

// Defines the JavaScript globals encoder, path (one input) and outputPath.
class NativeEncoderTest : public EncoderTest {
 protected:
  NativeEncoderTest() {
    addInput(createWav({100, -200}));
    jsi::Object global = runtime->global();
    global.setProperty(*runtime, "encoder",
                       jsi::Object::createFromHostObject(
                           *runtime, std::make_shared<NativeEncoder>(invoker)));
    global.setProperty(*runtime, "path", request.inputs[0].path);
    global.setProperty(*runtime, "outputPath", request.outputPath);
  }

  ~NativeEncoderTest() override {
    LongLivedObjectCollection::get(*runtime).clear();
  }

  // Runs the body of an async function and returns its result as JSON.
  std::string runScript(const std::string& body) {
    const std::string script =
        "(async () => {" + body +
        "})().then(JSON.stringify, String).then(text => result = text)";
    runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script),
                                "");
    while (!runtime->global().hasProperty(*runtime, "result")) {
      invoker->waitForCall()(*runtime);
    }
    return runtime->global()
        .getProperty(*runtime, "result")
        .toString(*runtime)
        .utf8(*runtime);
  }

  const std::unique_ptr<jsi::Runtime> runtime = jsc::makeJSCRuntime();
  const std::shared_ptr<QueueInvoker> invoker =
      std::make_shared<QueueInvoker>();
};

TEST_F(NativeEncoderTest, ResolvesWithNullOnSuccess) {
  const std::string result = runScript(R"(
    const request = {inputs: [{path, gain: 1}], outputPath, mp3BitrateKbps: null};
    return encoder.startTask(1, request, () => {});
  )");
  EXPECT_EQ(result, "null");
}

TEST_F(NativeEncoderTest, ResolvesWithCodeAndMessageOnFailure) {
  const std::string result = runScript(R"(
    const request = {inputs: [], outputPath, mp3BitrateKbps: null};
    return encoder.startTask(1, request, () => {});
  )");
  EXPECT_EQ(result,
            R"({"code":"invalid_input","message":"inputs must not be empty"})");
}

TEST_F(NativeEncoderTest, WritesWavWithGainsForNullBitrate) {
  runScript(R"(
    const inputs = [{path, gain: 1}, {path, gain: 0.25}];
    const request = {inputs, outputPath, mp3BitrateKbps: null};
    await encoder.startTask(1, request, () => {});
  )");
  EXPECT_EQ(readWavSamples(request.outputPath), Samples({125, -250}));
}

TEST_F(NativeEncoderTest, WritesMp3ToUnicodePath) {
  runScript(R"(
    outputPath += '港🎸';
    const request = {inputs: [{path, gain: 1}], outputPath, mp3BitrateKbps: 192};
    await encoder.startTask(1, request, () => {});
  )");
  EXPECT_EQ(decodeMp3(request.outputPath + "港🎸").bitratesKbps, std::set{192});
}

TEST_F(NativeEncoderTest, CallsOnProgressRepeatedly) {
  std::ofstream(request.inputs[0].path, std::ios::binary)
      << createWav(createNoise(kFrameCount));
  const std::string result = runScript(R"(
    const request = {inputs: [{path, gain: 1}], outputPath, mp3BitrateKbps: null};
    const fractions = [];
    await encoder.startTask(1, request, fraction => fractions.push(fraction));
    return fractions;
  )");
  EXPECT_EQ(result, "[0.25,0.5,0.75,1]");
}

TEST_F(NativeEncoderTest, IgnoresCancellationOfUnknownTask) {
  EXPECT_EQ(runScript("return encoder.cancelTask(1);"), "undefined");
}

}  // namespace facebook::react
