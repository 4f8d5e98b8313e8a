import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/shared/Confirm';

/** Asks before a screen with unsaved typing closes. Call the returned function once it is saved. */
export function useDiscardGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      action: 'Discard',
      cancel: 'Keep editing',
      isDestructive: true,
    }).then((isSure) => isSure && navigation.dispatch(action));
  });
  return () => void (isSaved.current = true);
}
