/** Writes the preview's storage keys from an empty document on the preview's origin. */
export async function storeSession(page, session: { apiUrl: string; token?: string }) {
  await page.route('/empty.html', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/empty.html');
  await page.evaluate(({ apiUrl, token }) => {
    // Another session represents another device, so it must not find this one's stored data.
    if (localStorage.getItem('preview.sessionToken') !== token) {
      localStorage.clear();
    }
    if (token) {
      localStorage.setItem('preview.sessionToken', token);
    }
    localStorage.setItem('preview.apiUrl', apiUrl);
  }, session);
}
