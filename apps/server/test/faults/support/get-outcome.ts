/** Resolves with `success`, or with the error code that `request` was rejected with. */
export function getOutcome(request) {
  return request.then(
    () => 'success',
    (error) => error.code,
  );
}
