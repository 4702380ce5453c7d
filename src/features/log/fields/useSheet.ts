import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetState {
  isSheetOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** The state of a field's picker sheet. Opening it dismisses the keyboard of another field. */
export function useSheet(): SheetState {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return {
    isSheetOpen,
    openSheet: () => {
      Keyboard.dismiss();
      setIsSheetOpen(true);
    },
    closeSheet: () => setIsSheetOpen(false),
  };
}
