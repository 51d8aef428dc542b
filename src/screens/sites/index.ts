import { SiteFormScreen } from '@/screens/sites/site-form-screen';

export const siteScreens = { SiteForm: SiteFormScreen };
