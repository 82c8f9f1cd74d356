include(GoogleTest)
find_package(GTest REQUIRED)
find_path(MPG123_INCLUDE_DIR mpg123.h REQUIRED)
find_library(MPG123_LIBRARY mpg123 REQUIRED)

add_library(test_support STATIC AudioFiles.cpp)
target_include_directories(test_support PUBLIC .)
target_include_directories(test_support SYSTEM PRIVATE "${MPG123_INCLUDE_DIR}")
target_link_libraries(test_support encoder_core GTest::gtest_main "${MPG123_LIBRARY}")

file(GLOB test_sources CONFIGURE_DEPENDS *Test.cpp)
add_executable(encoder_tests ${test_sources})
target_link_libraries(encoder_tests test_support)
gtest_discover_tests(encoder_tests DISCOVERY_TIMEOUT 60)
