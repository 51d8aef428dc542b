import { updateMe, updateSite } from '@/api/generated';

import type { Team } from './team';

export const LONG_MEMBER_NAME = 'Alexandrina Fernández de Villanueva';
export const LONG_SITE_NAME = 'St Anne’s Care Home and Rehabilitation Centre';

export async function applyLongNames({ manager, worker, site }: Team) {
  await updateMe({ client: worker.client, body: { name: LONG_MEMBER_NAME } });
  await updateSite({
    client: manager.client,
    path: { id: site.id },
    body: { name: LONG_SITE_NAME, address: 'Avenida de la Ciudad de Barcelona 162, Madrid' },
  });
}
