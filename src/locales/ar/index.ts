import { approvals } from '@/locales/ar/approvals';
import { auth } from '@/locales/ar/auth';
import { clock } from '@/locales/ar/clock';
import { common } from '@/locales/ar/common';
import { corrections } from '@/locales/ar/corrections';
import { exports } from '@/locales/ar/exports';
import { files } from '@/locales/ar/files';
import { imports } from '@/locales/ar/imports';
import { inbox } from '@/locales/ar/inbox';
import { periodLock } from '@/locales/ar/period-lock';
import { profile } from '@/locales/ar/profile';
import { requests } from '@/locales/ar/requests';
import { sites } from '@/locales/ar/sites';
import { team } from '@/locales/ar/team';
import { timesheet } from '@/locales/ar/timesheet';
import { isolatePlaceholders } from '@/locales/isolate-placeholders';

export const ar = isolatePlaceholders({
  approvals,
  auth,
  clock,
  common,
  corrections,
  exports,
  files,
  imports,
  inbox,
  periodLock,
  profile,
  requests,
  sites,
  team,
  timesheet,
});
