import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameForm } from '@/components/profile/name-form';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Initials } from '@/components/ui/initials';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { email, member, organisation } = useMembership();
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <HeroCard className="gap-3">
        <View className="flex-row items-start justify-between">
          <Initials name={member.name} isLarge />
          <IconButton
            icon="edit"
            label={t('profile.name.edit')}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <View>
          <Text variant={isLargeText ? 'strong' : 'heading'}>{member.name}</Text>
          <Text variant="caption">{email}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-onAccent/10 pt-3">
          <View className="max-w-full flex-row items-center gap-2">
            {!isLargeText && <Icon name="organisation" size={18} />}
            <Text variant="control" className="shrink">
              {organisation.name}
            </Text>
          </View>
          <View className="rounded-full bg-onAccent px-2.5 py-[5px]">
            <Text variant="chip" color="accent">
              {t(`team.roles.${member.role}`)}
            </Text>
          </View>
        </View>
      </HeroCard>
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('profile.name.edit')}>
        <NameForm name={member.name} onClose={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
