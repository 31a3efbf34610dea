import { useLingui } from '@lingui/react/macro';
import { Platform } from 'react-native';
import { useDependencies } from '../../app-dependencies';
import { showErrorToast } from '../../ui/toast';

/**
 * Each action opens another app, addressed to an E.164 `phone` and prefilled with `text`. It
 * resolves to whether that app opened, and shows an error toast if it did not.
 */
export function useContactActions() {
  const { t } = useLingui();
  const { urlOpener } = useDependencies();

  async function openUrl(url: string, failureMessage: string): Promise<boolean> {
    const isOpened = (await urlOpener.openUrl(url)) === 'opened';
    if (!isOpened) {
      showErrorToast(failureMessage);
    }
    return isOpened;
  }

  return {
    openDialer: (phone: string) => openUrl(`tel:${phone}`, t`This device cannot make calls.`),
    openWhatsApp: (phone: string, text = '') =>
      openUrl(buildWhatsAppUrl(phone, text), t`WhatsApp is not installed on this device.`),
    openSms: (phone: string, text = '') =>
      openUrl(buildSmsUrl(phone, text), t`This device cannot send text messages.`),
  };
}

/** Unlike a wa.me link, which falls back to the browser, this fails if WhatsApp is missing. */
function buildWhatsAppUrl(phone: string, text: string): string {
  const url = `whatsapp://send?phone=${phone.replace('+', '')}`;
  return text ? `${url}&text=${encodeURIComponent(text)}` : url;
}

function buildSmsUrl(phone: string, text: string): string {
  // iOS Messages expects `&` where RFC 5724 and Android use `?`.
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return text ? `sms:${phone}${separator}body=${encodeURIComponent(text)}` : `sms:${phone}`;
}
