import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES, type Language } from '@shoe-repair/domain/language';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { useDependencies } from '../../app-dependencies';
import { changeInterfaceLanguage } from '../../i18n/interface-language';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { useInterfaceLanguage } from '../../ui/use-interface-language';
import { useUpdateAccount } from './account-queries';

export function InterfaceLanguageRow() {
  const { t } = useLingui();
  const dependencies = useDependencies();
  const interfaceLanguage = useInterfaceLanguage();
  const isOffline = useIsOffline();
  const updateAccount = useUpdateAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The request comes first, because a change of layout direction reloads the app.
  function changeLanguage(language: Language) {
    updateAccount.mutate(
      { language },
      { onSuccess: () => void changeInterfaceLanguage(dependencies, language) },
    );
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t`App language`}
        value={LANGUAGE_NAMES[interfaceLanguage]}
        valueColor="textMuted"
        disabled={isOffline || updateAccount.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t`App language`}
        options={LANGUAGE_OPTIONS}
        value={interfaceLanguage}
        onChange={changeLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
