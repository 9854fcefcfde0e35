import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet } from '@/components/sheet/SheetContext';

/**
 * Asks before the screen closes with unsaved changes, including by gesture or Android Back.
 * Returns the function to call after saving, which lets the screen close without asking.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return closeScreen();
    sheet.show({
      title: 'Discard changes?',
      message: "What you've entered here hasn't been saved.",
      buttons: [{ label: 'Discard', variant: 'danger', onPress: closeScreen }],
      cancelLabel: 'Keep editing',
    });
  });

  return () => {
    isSaved.current = true;
  };
}
