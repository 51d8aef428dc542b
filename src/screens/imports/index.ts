import { useIsManager } from '@/hooks/account/use-membership';
import { ImportScreen } from '@/screens/imports/import-screen';

export const importScreens = { Import: { screen: ImportScreen, if: useIsManager } };
