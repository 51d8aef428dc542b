import { approvals } from '@/locales/en/approvals';
import { auth } from '@/locales/en/auth';
import { clock } from '@/locales/en/clock';
import { common } from '@/locales/en/common';
import { corrections } from '@/locales/en/corrections';
import { exports } from '@/locales/en/exports';
import { files } from '@/locales/en/files';
import { imports } from '@/locales/en/imports';
import { inbox } from '@/locales/en/inbox';
import { periodLock } from '@/locales/en/period-lock';
import { profile } from '@/locales/en/profile';
import { requests } from '@/locales/en/requests';
import { sites } from '@/locales/en/sites';
import { team } from '@/locales/en/team';
import { timesheet } from '@/locales/en/timesheet';

export const en = {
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
};
