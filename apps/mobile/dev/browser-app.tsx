import './browser-app.css';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { AppRoot } from '../src/app-root';
import { BrowserLayoutDirection } from './adapters/browser-layout-direction';
import { createBrowserDependencies } from './adapters/create-browser-dependencies';

// Formats the placeholders and plurals of messages that are not extracted yet.
i18n.setMessagesCompiler(compileMessage);
i18n.on('change', () => {
  document.documentElement.lang = i18n.locale;
});

const dependencies = createBrowserDependencies();

export default function BrowserApp() {
  return (
    <BrowserLayoutDirection>
      <AppRoot dependencies={dependencies} />
    </BrowserLayoutDirection>
  );
}
