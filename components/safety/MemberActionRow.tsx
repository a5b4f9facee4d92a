import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useTextWidth } from '@/components/ui/font-scale';
import { ListRow } from '@/components/ui/ListRow';
import type { ConfirmedAction } from '@/hooks/core/use-confirmed-action';
import { useMember } from '@/hooks/members/use-member';
import { useMemberName } from '@/hooks/safety/use-member-name';

const MIN_WIDTH_FOR_ROW = 280;

interface MemberActionRowProps {
  userId: string;
  subtitle: string;
  label: string;
  accessibilityLabel: string;
  action: ConfirmedAction;
}

/** A member with one button, which moves below the name when the text is large. */
export function MemberActionRow({
  userId,
  subtitle,
  label,
  accessibilityLabel,
  action,
}: MemberActionRowProps): ReactNode {
  const name = useMemberName(userId);
  const avatarUrl = useMember(userId).data?.avatarUrl ?? null;
  const isStacked = useTextWidth() < MIN_WIDTH_FOR_ROW;
  const button = (
    <Button
      variant="outline"
      isCompact
      label={label}
      accessibilityLabel={accessibilityLabel}
      isBusy={action.isPending}
      onPress={action.start}
    />
  );

  return (
    <View>
      <ListRow
        leading={<Avatar name={name} url={avatarUrl} />}
        title={name}
        subtitle={subtitle}
        trailing={isStacked ? null : button}
      />
      {isStacked && button}
    </View>
  );
}
