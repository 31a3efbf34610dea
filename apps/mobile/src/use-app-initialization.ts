import type { Account } from '@shoe-repair/contract/account';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { createQueryClient } from './api/create-query-client';
import type { AppDependencies } from './app-dependencies';
import { restoreInterfaceLanguage } from './i18n/interface-language';
import { ACCOUNT_QUERY_KEY } from './session/account-cache';
import type { Session } from './session/create-session';
import { restoreSession } from './session/restore-session';
import { FONTS } from './ui/fonts';

type AppInitialization =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown }
  | { status: 'complete'; queryClient: QueryClient; session: Session };

/** Loads what the first screen needs: the language, the session and the fonts. */
export function useAppInitialization(dependencies: AppDependencies): AppInitialization {
  const [initialization, setInitialization] = useState<AppInitialization>({ status: 'pending' });
  useEffect(() => {
    initializeApp(dependencies).then(setInitialization, (error: unknown) =>
      setInitialization({ status: 'failed', error }),
    );
  }, [dependencies]);
  return initialization;
}

async function initializeApp(dependencies: AppDependencies): Promise<AppInitialization> {
  // The language comes first, because restoring the session can translate an error.
  await restoreInterfaceLanguage(dependencies);
  const queryClient = createQueryClient(dependencies.networkStatus);
  dependencies.crashReporter.setMemberIdGetter(
    () => queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.membership?.member.id,
  );
  const [session] = await Promise.all([
    restoreSession(dependencies, queryClient),
    loadFonts(FONTS),
  ]);
  return { status: 'complete', queryClient, session };
}
