import { ArchivedSitesScreen } from '@/screens/sites/archived-sites-screen';
import { SiteFormScreen } from '@/screens/sites/site-form-screen';

export const siteScreens = { SiteForm: SiteFormScreen, ArchivedSites: ArchivedSitesScreen };
