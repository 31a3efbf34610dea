import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import { Banner } from '../../../ui/banner';

export function EmptyCatalogBanner() {
  const { t } = useLingui();
  return (
    <Banner
      icon={Archive}
      message={t`Every service is archived. Add or restore one under Services.`}
    />
  );
}
