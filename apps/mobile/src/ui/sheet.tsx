import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FieldErrorContext } from './field-error-context';
import { createModalLock, ModalLockContext } from './modal-lock';
import { SheetContent, type SheetContentProps } from './sheet-content';
import { SheetPanel } from './sheet-panel';
import { ToastHost } from './toast-host';
import { useSheetPresentation } from './use-sheet-presentation';

export interface SheetVisibilityProps {
  visible: boolean;
  /** Called on a backdrop press, a downward drag and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS cannot present a picker or modal screen before that. */
  onDismissed?: () => void;
}

interface SheetProps extends SheetVisibilityProps, SheetContentProps {
  title: string;
  /** Leaves `title` to screen readers. */
  titleHidden?: boolean;
}

export function Sheet(props: SheetProps) {
  const { visible, onClose, onDismissed } = props;
  const { isMounted, isDismissing, finishDismissal } = useSheetPresentation(visible, onDismissed);
  const [nestedLock] = useState(createModalLock);

  // The last visible content stays during the exit animation, even if the caller has cleared it.
  const [visibleProps, setVisibleProps] = useState(props);
  if (visible && visibleProps !== props) {
    setVisibleProps(props);
  }
  const { title, titleHidden, layout, footer, children } = visibleProps;

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      visible={!isDismissing}
      onRequestClose={onClose}
      onDismiss={isDismissing ? finishDismissal : undefined}
    >
      {/* The modal covers the tab bar, so the insets of the screen below do not apply. */}
      <SafeAreaProvider>
        <ModalLockContext value={nestedLock}>
          <FieldErrorContext value={null}>
            <SheetPanel
              open={visible}
              title={titleHidden ? undefined : title}
              fullHeight={layout === 'fill'}
              onClose={onClose}
            >
              <SheetContent layout={layout} footer={footer}>
                {children}
              </SheetContent>
            </SheetPanel>
          </FieldErrorContext>
        </ModalLockContext>
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  );
}
