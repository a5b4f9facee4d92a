import type { ReactNode } from 'react';

import { AvatarField } from '@/components/photos/AvatarField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { profileFormSchema } from '@/domain/members/profile';
import type { Member, MemberSettings } from '@/domain/members/schemas';
import { useCloseScreen } from '@/hooks/core/use-close-screen';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { useIsOwnAccountSuspended } from '@/hooks/members/use-member';
import { useSaveProfile } from '@/hooks/members/use-save-profile';
import { usePhotoUploads } from '@/hooks/photos/use-photo-uploads';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { ProfileFields } from './ProfileFields';
import { RestrictionBanner } from './RestrictionBanner';

interface EditProfileFormProps {
  member: Member;
  settings: MemberSettings | null;
}

export function EditProfileForm({ member, settings }: EditProfileFormProps): ReactNode {
  const isSuspended = useIsOwnAccountSuspended();
  const form = useZodForm(profileFormSchema, {
    displayName: member.displayName,
    home: settings && { name: member.homeCity, lat: settings.homeLat, lng: settings.homeLng },
  });
  const uploads = usePhotoUploads({ context: 'avatar', contextId: member.id });
  const hasUnsentPhoto = uploads.items.some(({ status }) => status !== 'stored');
  const closeScreen = useCloseScreen();
  const markSaved = useDiscardGuard(form.formState.isDirty || hasUnsentPhoto);
  const saveProfile = useSaveProfile(member.id);

  const submitForm = form.handleSubmit(async input => {
    if (!(await saveProfile.run(input))) return;
    showToast(t('profileForm.saved'));
    form.reset(input);
    if (hasUnsentPhoto) return;
    markSaved();
    closeScreen();
  });

  return (
    <Screen
      isDismissible
      title={t('profileForm.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isSuspended}
          isBusy={saveProfile.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <RestrictionBanner />
        <AvatarField member={member} uploads={uploads} />
        <ProfileFields control={form.control} />
      </ScrollBody>
    </Screen>
  );
}
