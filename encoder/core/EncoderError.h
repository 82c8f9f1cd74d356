#pragma once

#include <stdexcept>
#include <string>
#include <string_view>

namespace sixstem {

// The values of EncoderErrorCode in services/Encoder.ts.
inline constexpr std::string_view kCancelled = "cancelled";
inline constexpr std::string_view kInvalidInput = "invalid_input";
inline constexpr std::string_view kStorageFull = "storage_full";
inline constexpr std::string_view kEncodingFailed = "encoding_failed";

struct EncoderError : std::runtime_error {
  EncoderError(std::string_view errorCode, const std::string& message)
      : std::runtime_error(message), code(errorCode) {}

  std::string code;
};

}  // namespace sixstem
