# Runs codegen, then calls the module from JavaScript through React Native's JavaScriptCore runtime.
include(GoogleTest)
cmake_path(GET PROJECT_SOURCE_DIR PARENT_PATH app_directory)
set(react_common "${app_directory}/node_modules/react-native/ReactCommon")
set(codegen_directory "${CMAKE_CURRENT_BINARY_DIR}/build/generated/ios/ReactCodegen")
find_path(FOLLY_INCLUDE_DIR folly/dynamic.h REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(JavaScriptCore REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

add_custom_command(
  OUTPUT "${codegen_directory}/SixstemSpecsJSI.h"
  COMMAND npx react-native codegen --platform ios --outputPath "${CMAKE_CURRENT_BINARY_DIR}"
  WORKING_DIRECTORY "${app_directory}"
  DEPENDS "${PROJECT_SOURCE_DIR}/spec/NativeEncoder.ts"
  VERBATIM)

add_library(react_native STATIC
  "${react_common}/jsc/JSCRuntime.cpp"
  "${react_common}/jsi/jsi/jsi.cpp"
  "${react_common}/react/bridging/LongLivedObject.cpp"
  "${react_common}/react/nativemodule/core/ReactCommon/TurboModule.cpp")
target_compile_features(react_native PUBLIC cxx_std_20)
target_compile_options(react_native PRIVATE -w)
target_compile_definitions(react_native PUBLIC GLOG_USE_GLOG_EXPORT)
target_link_libraries(react_native PRIVATE PkgConfig::JavaScriptCore)
target_include_directories(react_native SYSTEM PUBLIC
  "${react_common}"
  "${react_common}/callinvoker"
  "${react_common}/jsi"
  "${react_common}/react/nativemodule/core"
  "${FOLLY_INCLUDE_DIR}")

add_executable(binding_tests NativeEncoderTest.cpp "${codegen_directory}/SixstemSpecsJSI.h")
target_include_directories(binding_tests SYSTEM PRIVATE "${codegen_directory}")
target_link_libraries(binding_tests test_support encoder_module react_native)
gtest_discover_tests(binding_tests DISCOVERY_TIMEOUT 60)
