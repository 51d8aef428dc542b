import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toast';
import type { FormDraft } from '@/hooks/use-form-draft';

/** Returns a function that deletes `draft`, shows `message` and closes the form if it is still open. */
export function useCloseSentForm(draft: FormDraft): (message: string) => void {
  const navigation = useNavigation();
  return (message) => {
    draft.deleteDraft();
    showToast(message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
