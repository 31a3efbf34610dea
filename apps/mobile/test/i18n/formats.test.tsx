import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { act, renderHook } from '@testing-library/react-native';
import { DependenciesContext } from '../../src/app-dependencies';
import { useFormat } from '../../src/i18n/use-format';
import { useToday } from '../../src/i18n/use-today';
import { MembershipContext } from '../../src/session/membership-context';
import { buildAccount } from '../support/builders/build-account';

async function renderMemberHook(useHook, { language = 'en', business }) {
  const i18n = setupI18n({ locale: language, messages: { [language]: {} } });
  const { membership } = buildAccount({ business });
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <DependenciesContext value={{ getCurrentTime: () => new Date() }}>
        <I18nProvider i18n={i18n}>
          <MembershipContext value={membership}>{children}</MembershipContext>
        </I18nProvider>
      </DependenciesContext>
    ),
  });
  return result;
}

describe('useFormat', () => {
  const business = { countryCode: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' };

  test("formats an amount in the interface language and the business's currency", async () => {
    const result = await renderMemberHook(useFormat, { language: 'de', business });

    expect(result.current.formatAmount(125_050)).toBe('1.250,50\u00a0€');
  });

  test("formats a timestamp in the business's time zone", async () => {
    const result = await renderMemberHook(useFormat, { language: 'de', business });

    expect(result.current.formatDateTime('2027-01-09T23:30:00Z', 'dayMonth')).toBe(
      '10. Jan., 0:30',
    );
  });

  test('does not shift a calendar date west of UTC', async () => {
    const result = await renderMemberHook(useFormat, {
      business: { timeZone: 'Pacific/Honolulu' },
    });

    expect(result.current.formatDate('2027-01-09', 'longWeekdayDayMonth')).toBe(
      'Saturday, January 9',
    );
  });
});

describe('useToday', () => {
  const business = { timeZone: 'America/Mexico_City' };

  test("returns the date in the business's time zone", async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T01:30:00Z') });

    const result = await renderMemberHook(useToday, { business });

    expect(result.current).toBe('2027-01-09');
  });

  test("rolls over at the business's midnight", async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T05:59:00Z') });
    const result = await renderMemberHook(useToday, { business });

    await act(() => jest.advanceTimersByTime(60_000));

    expect(result.current).toBe('2027-01-10');
  });
});
