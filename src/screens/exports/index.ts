import { ExportScreen } from '@/screens/exports/export-screen';

export const exportScreens = { Export: ExportScreen };
