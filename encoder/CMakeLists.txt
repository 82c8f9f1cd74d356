# The Android Gradle plugin uses CMake 3.22 by default.
cmake_minimum_required(VERSION 3.22...3.25)
project(sixstem_encoder C CXX)

option(USE_SYSTEM_LAME "Link the installed LAME instead of building it" OFF)

if(USE_SYSTEM_LAME)
  find_path(LAME_INCLUDE_DIR lame.h PATH_SUFFIXES lame REQUIRED)
  find_library(LAME_LIBRARY mp3lame REQUIRED)
  add_library(mp3lame INTERFACE)
  target_include_directories(mp3lame SYSTEM INTERFACE "${LAME_INCLUDE_DIR}")
  target_link_libraries(mp3lame INTERFACE "${LAME_LIBRARY}")
else()
  add_subdirectory(lame)
endif()

find_package(Threads REQUIRED)
file(GLOB core_sources CONFIGURE_DEPENDS core/*.cpp)
add_library(encoder_core STATIC ${core_sources})
set_target_properties(encoder_core PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_compile_features(encoder_core PUBLIC cxx_std_20)
target_include_directories(encoder_core PUBLIC core)
target_link_libraries(encoder_core PRIVATE mp3lame PUBLIC Threads::Threads)

# The binding compiles inside the target that links it, with React Native's flags and headers.
add_library(encoder_module INTERFACE)
target_sources(encoder_module INTERFACE module/NativeEncoder.cpp)
target_include_directories(encoder_module INTERFACE module)
target_link_libraries(encoder_module INTERFACE encoder_core)

# CMakePresets.json selects the development tools to build.
enable_testing()
foreach(directory IN LISTS TOOL_DIRECTORIES)
  add_subdirectory(${directory})
endforeach()
