import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { render, userEvent } from '@testing-library/react-native';
import { ToastHost } from '../../src/ui/toast-host';

/** Renders `element` on fake timers. Messages stay in English whatever the `language`. */
export async function renderComponent(element, { language = 'en' } = {}) {
  jest.useFakeTimers();
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } });
  await render(element, {
    wrapper: ({ children }) => (
      <I18nProvider i18n={i18n}>
        {children}
        <ToastHost />
      </I18nProvider>
    ),
  });
  return { user: userEvent.setup() };
}
