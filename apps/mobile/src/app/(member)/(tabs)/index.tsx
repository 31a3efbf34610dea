import { useLingui } from '@lingui/react/macro';
import { LargeTitleHeader } from '../../../ui/large-title-header';
import { Screen } from '../../../ui/screen';
import { ScreenScrollView } from '../../../ui/screen-scroll-view';

export default function HomeRoute() {
  const { t } = useLingui();
  return (
    <Screen>
      <ScreenScrollView>
        <LargeTitleHeader title={t`Home`} />
      </ScreenScrollView>
    </Screen>
  );
}
