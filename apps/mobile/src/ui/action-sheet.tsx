import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';

import { ListRow } from './list-row';
import { Sheet, type SheetVisibilityProps } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** Runs after the sheet is dismissed, so it may open a picker, a sheet or a modal screen. */
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<SheetVisibilityProps, 'onDismissed'> {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const selectedActionRef = useRef<SheetAction>(null);

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} layout="rows" onDismissed={runSelectedAction}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          destructive={action.destructive}
          disabled={action.disabled}
          chevron={false}
          onPress={() => {
            selectedActionRef.current = action;
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
