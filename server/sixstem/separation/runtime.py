"""Process-wide thread and memory allocator settings for separation."""

import ctypes
import platform

import joblib
import torch

# Each thread holds the activations of one segment, so this bounds the memory of a worker.
_MAX_THREAD_COUNT = 8

# Parameters of mallopt(3).
_M_TRIM_THRESHOLD = -1
_M_MMAP_MAX = -4
_M_ARENA_MAX = -8

_glibc = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None


def get_thread_count() -> int:
    # Unlike os.cpu_count, joblib respects the CPU affinity and the container's CPU quota.
    return min(int(joblib.cpu_count()), _MAX_THREAD_COUNT)


def configure_process() -> None:
    # One segment per core is faster than dividing each operation among the cores.
    torch.set_num_threads(1)
    # The "fast path" materializes the attention matrix; the regular path uses the fused kernel.
    torch.backends.mha.set_fastpath_enabled(False)
    if _glibc:
        # Keep freed memory in one heap for reuse. By default glibc unmaps each large tensor,
        # which costs about 200,000 page faults per segment.
        _glibc.mallopt(_M_ARENA_MAX, 1)
        _glibc.mallopt(_M_MMAP_MAX, 0)
        _glibc.mallopt(_M_TRIM_THRESHOLD, -1)


def release_freed_memory() -> None:
    """Return the memory that configure_process makes glibc keep to the operating system."""
    if _glibc:
        _glibc.malloc_trim(0)
