import createConcurrencyLimit from 'p-limit';

/** Image work shares libuv's four threads with file access, which more tasks would delay. */
const MAX_CONCURRENT_IMAGE_TASK_COUNT = 2;

export const runImageTask = createConcurrencyLimit(MAX_CONCURRENT_IMAGE_TASK_COUNT);
