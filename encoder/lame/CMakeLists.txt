# Builds LAME from the archive, sources and flags that the podspec gives to iOS.
include(FetchContent)

set_property(DIRECTORY APPEND PROPERTY CMAKE_CONFIGURE_DEPENDS mp3lame.podspec.json)
file(READ mp3lame.podspec.json podspec)
string(JSON archive_url GET "${podspec}" source http)
string(JSON archive_sha256 GET "${podspec}" source sha256)
string(JSON source_pattern GET "${podspec}" source_files 0)
string(JSON compiler_flags GET "${podspec}" compiler_flags)

# A local copy of the archive, for a build without network access.
if(DEFINED ENV{LAME_ARCHIVE})
  set(archive_url "$ENV{LAME_ARCHIVE}")
endif()

FetchContent_Declare(lame URL "${archive_url}" URL_HASH SHA256=${archive_sha256})
FetchContent_MakeAvailable(lame)

file(GLOB sources "${lame_SOURCE_DIR}/${source_pattern}")
# A shared library can be replaced by the user, as the LGPL requires.
add_library(mp3lame SHARED ${sources})
target_compile_options(mp3lame PRIVATE "SHELL:${compiler_flags}")
target_include_directories(mp3lame SYSTEM PUBLIC "${lame_SOURCE_DIR}/include")
target_link_libraries(mp3lame PRIVATE m)
