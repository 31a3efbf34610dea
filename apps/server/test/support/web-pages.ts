/** Requests a page as a browser on the server's own origin would, without following redirects. */
export function requestPage(server, method, path, { token, form, headers } = {}) {
  return fetch(server.url + path, {
    method,
    redirect: 'manual',
    headers: {
      Origin: server.dependencies.publicUrl,
      ...(token && { Cookie: `session=${token}` }),
      ...headers,
    },
    body: form && new URLSearchParams(form),
  });
}
