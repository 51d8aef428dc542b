import { useIsManager } from '@/hooks/account/use-membership';
import { ArchivedSitesScreen } from '@/screens/sites/archived-sites-screen';
import { SiteFormScreen } from '@/screens/sites/site-form-screen';

export const siteScreens = {
  SiteForm: { screen: SiteFormScreen, if: useIsManager },
  ArchivedSites: { screen: ArchivedSitesScreen, if: useIsManager },
};
