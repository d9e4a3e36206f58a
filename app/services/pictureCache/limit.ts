export const MAX_CACHE_BYTES = 200 * 1024 * 1024;
