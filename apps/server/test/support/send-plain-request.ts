/**
 * Uses only `fetch`, and sends the same headers with every request, as a thin wrapper around an
 * HTTP library does. Without `contentType`, `body` is sent as JSON.
 */
export async function sendPlainRequest({ server, token }, method, path, body, contentType) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType ?? 'application/json; charset=utf-8',
    },
    body: contentType ? body : JSON.stringify(body),
  });
  const responseType = response.headers.get('Content-Type');
  return {
    status: response.status,
    contentType: responseType,
    body: responseType.startsWith('application/json')
      ? await response.json()
      : await response.bytes(),
  };
}
