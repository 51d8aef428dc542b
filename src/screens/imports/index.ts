import { ImportScreen } from '@/screens/imports/import-screen';

export const importScreens = { Import: ImportScreen };
