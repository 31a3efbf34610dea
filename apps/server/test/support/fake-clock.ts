/** Follows the system time until `setTime` stops it at a given time, and again after `reset`. */
export function createFakeClock() {
  let fixedTime = null;
  return {
    getCurrentTime: () => fixedTime ?? new Date(),
    setTime(time) {
      fixedTime = new Date(time);
    },
    reset() {
      fixedTime = null;
    },
  };
}
