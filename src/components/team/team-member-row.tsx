import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Presence, TeamMemberRead } from '@/api/generated';
import { IconTile } from '@/components/ui/icon-tile';
import { Initials } from '@/components/ui/initials';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';

const PRESENCE_TONES: Record<Presence, Tone> = {
  on_clock: 'success',
  on_break: 'info',
  on_leave: 'leave',
  off: 'neutral',
  invited: 'neutral',
};

interface TeamMemberRowProps {
  member: TeamMemberRead;
  nowMs: number;
}

export function TeamMemberRow({ member, nowMs }: TeamMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isInvited = member.presence === 'invited';

  function describePresence(): string {
    const { shiftStartAt, shiftSiteName, leaveEndDate } = member;
    const role = t(`team.roles.${member.role}`);
    const siteWarning = !member.hasSite && preventWrap(t('team.board.noSite'));
    if (isInvited) {
      const age = format.formatAge(member.invitedAt, nowMs);
      return joinDetails(t('team.board.invitedAge', { age }), siteWarning);
    }
    if (shiftStartAt) {
      const isToday = format.getDate(shiftStartAt) === format.getDate(nowMs);
      const time = format.formatTime(shiftStartAt);
      return joinDetails(
        shiftSiteName,
        t(isToday ? 'team.board.workingSince' : 'team.board.workingSinceYesterday', { time }),
      );
    }
    return joinDetails(
      role,
      leaveEndDate && t('team.board.awayUntil', { date: format.formatDate(leaveEndDate) }),
      siteWarning,
    );
  }

  return (
    <ListRow
      title={member.name}
      subtitle={describePresence()}
      leading={isInvited ? <IconTile icon="mail" isRound /> : <Initials name={member.name} />}
      chip={{ label: t(`team.presence.${member.presence}`), tone: PRESENCE_TONES[member.presence] }}
      onPress={() => {
        navigation.navigate('MemberDetail', { memberId: member.id });
      }}
    />
  );
}
