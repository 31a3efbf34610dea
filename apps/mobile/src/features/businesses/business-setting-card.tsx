import type { Business } from '@shoe-repair/contract/businesses';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { useIsOwner, useMembership } from '../../session/membership-context';
import type { Option } from '../../ui/option-list';
import { OptionSheet } from '../../ui/option-sheet';
import { StatCard } from '../../ui/stat-card';
import { useUpdateBusiness } from './business-queries';

type Setting = 'turnaroundDays' | 'language';

interface BusinessSettingCardProps<Name extends Setting> {
  setting: Name;
  label: string;
  sheetTitle: string;
  options: readonly Option<Business[Name]>[];
}

/** Shows one setting to every member. The owner's choice is saved at once. */
export function BusinessSettingCard<Name extends Setting>({
  setting,
  label,
  sheetTitle,
  options,
}: BusinessSettingCardProps<Name>) {
  const value = useMembership().business[setting];
  const isOffline = useIsOffline();
  const isEditable = useIsOwner() && !isOffline;
  const { mutate, isPending, variables } = useUpdateBusiness();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const displayedValue = isPending ? variables[setting] : value;

  return (
    <>
      <StatCard
        label={label}
        value={options.find((option) => option.value === displayedValue)?.label ?? ''}
        valueColor={isPending ? 'textMuted' : 'text'}
        chevron={isEditable}
        onPress={isEditable ? () => setIsSheetVisible(true) : undefined}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={sheetTitle}
        options={options}
        value={value}
        onChange={(chosenValue) => mutate({ [setting]: chosenValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
