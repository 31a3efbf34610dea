import { useLingui } from '@lingui/react/macro';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { ItemPhotosField } from '../receipt-form/item-photos-field';
import { NotesField } from '../receipt-form/notes-field';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

/** Most receipts have no notes, so their field starts as a tile beside the photos. */
export function PhotosAndNotes() {
  const { t } = useLingui();
  const { getValues } = useReceiptFormContext();
  const [hasInitialNotes] = useState(() => getValues('notes') !== '');
  const [areNotesVisible, setAreNotesVisible] = useState(hasInitialNotes);
  const noteTile = (
    <Chip
      icon={PencilLine}
      label={t`Add note`}
      onPress={() => setAreNotesVisible(true)}
      style={styles.noteTile}
    />
  );
  return (
    <>
      <ItemPhotosField itemIndex={0} trailing={areNotesVisible ? undefined : noteTile} />
      {areNotesVisible && <NotesField autoFocus={!hasInitialNotes} />}
    </>
  );
}

const styles = StyleSheet.create({
  noteTile: { flexGrow: 1, flexBasis: 120, minHeight: 64 },
});
