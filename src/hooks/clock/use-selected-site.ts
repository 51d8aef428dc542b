import type { ClockSite } from '@/lib/clock/clock-view';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { useSiteChoice } from '@/stores/site-choice';

export interface SiteSelection {
  siteId: string;
  siteName: string;
  /** Undefined when the running shift's site is no longer assigned. */
  site: ClockSite | undefined;
  selectSite: (siteId: string) => void;
}

/** Returns the site that the next punch names, or null off the clock with no assigned site. */
export function useSelectedSite(
  sites: ClockSite[],
  shift: LocalShift | null,
): SiteSelection | null {
  const choice = useSiteChoice();
  const selectedSiteId = shift && shift.key !== choice.shiftKey ? shift.siteId : choice.siteId;
  const fallbackSite = shift ? sites.find(({ id }) => id === shift.siteId) : sites[0];
  const site = sites.find(({ id }) => id === selectedSiteId) ?? fallbackSite;

  function selectSite(siteId: string): void {
    useSiteChoice.setState({ siteId, shiftKey: shift?.key ?? null });
  }

  if (site) {
    return { siteId: site.id, siteName: site.name, site, selectSite };
  }
  return shift && { siteId: shift.siteId, siteName: shift.siteName, site, selectSite };
}
