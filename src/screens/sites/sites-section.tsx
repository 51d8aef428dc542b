import type { ReactElement } from 'react';

import { TabScreen, type TabSectionProps } from '@/components/ui/tab-screen';

export function SitesSection(props: TabSectionProps): ReactElement {
  return <TabScreen {...props}>{null}</TabScreen>;
}
