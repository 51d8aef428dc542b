import { useIsManager } from '@/hooks/account/use-membership';
import { ExportScreen } from '@/screens/exports/export-screen';

export const exportScreens = { Export: { screen: ExportScreen, if: useIsManager } };
