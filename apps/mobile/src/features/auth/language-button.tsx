import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES } from '@shoe-repair/domain/language';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../app-dependencies';
import { changeInterfaceLanguage } from '../../i18n/interface-language';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { Button } from '../../ui/button';
import { OptionSheet } from '../../ui/option-sheet';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

export function LanguageButton() {
  const { t } = useLingui();
  const dependencies = useDependencies();
  const language = useInterfaceLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = LANGUAGE_NAMES[language];

  return (
    <>
      <Button
        variant="ghost"
        compact
        icon={Globe}
        label={languageName}
        aria-label={t`Language: ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t`Language`}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosenLanguage) => void changeInterfaceLanguage(dependencies, chosenLanguage)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
