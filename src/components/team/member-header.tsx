import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberDetailRead } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Initials } from '@/components/ui/initials';
import { Text } from '@/components/ui/text';

export function MemberHeader({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const hasDistinctEmail = member.email !== '' && member.email !== member.name;

  return (
    <Card className="items-center gap-1 py-6">
      <Initials name={member.name} isLarge />
      <Text role="heading" variant="heading" className="max-w-full pt-2 text-center">
        {member.name}
      </Text>
      {hasDistinctEmail && (
        <Text variant="paragraph" color="secondary" className="max-w-full text-center">
          {member.email}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-2 pt-2">
        <Chip label={t(`team.roles.${member.role}`)} tone="neutral" />
        {member.status === 'invited' && (
          <Chip label={t('team.member.notJoined')} tone="neutral" icon="mail" />
        )}
        {member.status === 'removed' && <Chip label={t('team.member.removed')} tone="danger" />}
        {member.shareLiveLocation && (
          <Chip label={t('team.member.sharing')} tone="info" icon="liveLocation" />
        )}
      </View>
    </Card>
  );
}
