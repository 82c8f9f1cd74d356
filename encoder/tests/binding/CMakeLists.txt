# Runs codegen and compiles the binding against React Native's headers, without linking it.
cmake_path(GET PROJECT_SOURCE_DIR PARENT_PATH app_directory)
set(react_common "${app_directory}/node_modules/react-native/ReactCommon")
set(codegen_directory "${CMAKE_CURRENT_BINARY_DIR}/build/generated/ios/ReactCodegen")
find_path(FOLLY_INCLUDE_DIR folly/dynamic.h REQUIRED)

add_custom_command(
  OUTPUT "${codegen_directory}/SixstemSpecsJSI.h"
  COMMAND npx react-native codegen --platform ios --outputPath "${CMAKE_CURRENT_BINARY_DIR}"
  WORKING_DIRECTORY "${app_directory}"
  DEPENDS "${PROJECT_SOURCE_DIR}/spec/NativeEncoder.ts"
  VERBATIM)

add_library(encoder_binding OBJECT "${codegen_directory}/SixstemSpecsJSI.h")
target_link_libraries(encoder_binding encoder_module)
target_compile_definitions(encoder_binding PRIVATE GLOG_USE_GLOG_EXPORT)
target_include_directories(encoder_binding SYSTEM PRIVATE
  "${codegen_directory}"
  "${react_common}"
  "${react_common}/callinvoker"
  "${react_common}/jsi"
  "${react_common}/react/nativemodule/core"
  "${FOLLY_INCLUDE_DIR}")
