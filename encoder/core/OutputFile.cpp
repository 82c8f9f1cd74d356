#include "OutputFile.h"

#include <cerrno>
#include <system_error>
#include <utility>

#include "EncoderError.h"

namespace sixstem {

OutputFile::OutputFile(const std::string& path)
    : path_(path), file_(std::fopen(path.c_str(), "wb")) {
  if (file_ == nullptr) {
    throwLastError();
  }
}

OutputFile::~OutputFile() {
  if (file_ != nullptr) {
    std::fclose(file_);
  }
  if (!isCommitted_) {
    std::remove(path_.c_str());
  }
}

void OutputFile::writeBytes(const void* source, size_t byteCount) {
  if (std::fwrite(source, 1, byteCount, file_) != byteCount) {
    throwLastError();
  }
}

void OutputFile::seekToStart() {
  if (std::fseek(file_, 0, SEEK_SET) != 0) {
    throwLastError();
  }
}

void OutputFile::commitFile() {
  if (std::fclose(std::exchange(file_, nullptr)) != 0) {
    throwLastError();
  }
  isCommitted_ = true;
}

void OutputFile::throwLastError() const {
  const int errorNumber = errno;
  const bool isFull = errorNumber == ENOSPC || errorNumber == EDQUOT;
  throw EncoderError(isFull ? kStorageFull : kEncodingFailed,
                     "Cannot write " + path_ + ": " +
                         std::generic_category().message(errorNumber));
}

}  // namespace sixstem
