import { useQueryClient } from '@tanstack/react-query';

import type { Preferences, ProfileInput } from '@/domain/members/profile';
import type { MemberSettings } from '@/domain/members/schemas';
import {
  getMemberSource,
  getSettingsSource,
  savePreferences,
  saveProfile,
} from '@/services/members';

import { type Action, useAction } from '../core/use-action';
import { useAdapters, useFirebase } from '../core/use-dependencies';

/** The cache holds the saved profile when the action resolves, ahead of the listener. */
export function useSaveProfile(userId: string): Action<ProfileInput, unknown> {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const { clock } = useAdapters();

  return useAction({
    perform: (input: ProfileInput) => saveProfile(firebase, userId, input, clock.getNow()),
    onSuccess({ profile, settings }) {
      queryClient.setQueryData(getMemberSource(firebase, userId).key, profile);
      queryClient.setQueryData(getSettingsSource(firebase, userId).key, settings);
    },
  });
}

export function useSavePreferences(userId: string): Action<Partial<Preferences>, void> {
  const firebase = useFirebase();
  const queryClient = useQueryClient();

  return useAction({
    perform: changes => savePreferences(firebase, userId, changes),
    onSuccess: (_output, changes) =>
      queryClient.setQueryData<MemberSettings | null>(
        getSettingsSource(firebase, userId).key,
        settings => settings && { ...settings, ...changes }
      ),
  });
}
