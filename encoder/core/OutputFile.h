#pragma once

#include <cstdio>
#include <string>

namespace sixstem {

// A file that is deleted on destruction unless commitFile has succeeded. Every
// failure throws an EncoderError.
class OutputFile {
 public:
  explicit OutputFile(const std::string& path);
  OutputFile(const OutputFile&) = delete;
  OutputFile& operator=(const OutputFile&) = delete;
  ~OutputFile();

  void writeBytes(const void* source, size_t byteCount);
  void seekToStart();
  void commitFile();

 private:
  [[noreturn]] void throwLastError() const;

  std::string path_;
  std::FILE* file_;
  bool isCommitted_ = false;
};

}  // namespace sixstem
