import { useNavigation } from '@react-navigation/native';

import type { OwnRequestKind } from '@/lib/requests/own-request';

export const FORM_ROUTES = {
  offsite: 'OffsiteForm',
  leave: 'LeaveForm',
  expense: 'ExpenseForm',
} as const;

/** Returns a function that opens the form of `kind`: empty, or to edit `requestId`. */
export function useOpenRequestForm(): (kind: OwnRequestKind, requestId?: string) => void {
  const navigation = useNavigation();
  return (kind, requestId) => {
    navigation.navigate(FORM_ROUTES[kind], { requestId });
  };
}
