import { useQuery } from '@tanstack/react-query';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type Coordinates, METERS_PER_DEGREE } from '@/domain/geo/coordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/core/use-action';
import { useIsOnline } from '@/hooks/core/use-connection';
import { useAdapters, useFirebase } from '@/hooks/core/use-dependencies';
import { useNow } from '@/hooks/core/use-format-context';
import { refreshPosition, useDevicePosition } from '@/hooks/location/position-store';
import { useUserId } from '@/hooks/session/session-store';
import { callFunction } from '@/services/request';

import { advanceClockContract, listOutboxContract, runJobsContract } from '../contracts';
import { DEMO_POSITIONS } from '../demo-positions';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

export interface DeviceControls {
  setPosition: (position: Coordinates) => void;
  setIsOnline: (isOnline: boolean) => void;
  setClockOffset: (offsetMs: number) => void;
}

const CLOCK_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };
const STEP_DISTANCE_M = 100;

export function DevMenuContent({ controls }: { controls: DeviceControls }): ReactNode {
  const firebase = useFirebase();
  const { location } = useAdapters();
  const currentUserId = useUserId();
  const position = useDevicePosition();
  const outbox = useQuery({
    queryKey: ['devOutbox'],
    queryFn: () => callFunction(firebase, listOutboxContract, {}),
    staleTime: 0,
  });
  const signIn = useAction({
    perform: (userId: string) =>
      signInWithEmailAndPassword(firebase.auth, getTestEmail(userId), TEST_PASSWORD),
  });
  const advanceClock = useAction({
    async perform(durationMs: number) {
      const { offsetMs } = await callFunction(firebase, advanceClockContract, { durationMs });
      controls.setClockOffset(offsetMs);
      await callFunction(firebase, runJobsContract, {});
    },
    invalidates: [['devOutbox']],
  });

  function moveDevice(target: Coordinates): void {
    controls.setPosition(target);
    void refreshPosition(location);
  }

  return (
    <>
      <Field label="Sign in as">
        <ChipGroup>
          {TEST_LOGINS.map(({ userId }) => (
            <Chip
              key={userId}
              label={userId}
              isSelected={userId === currentUserId}
              onPress={() => signIn.run(userId)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Position">
        <ChipGroup>
          {Object.entries(DEMO_POSITIONS).map(([name, target]) => (
            <Chip key={name} label={name} onPress={() => moveDevice(target)} />
          ))}
          {position && (
            <Chip
              label={`${STEP_DISTANCE_M} m north`}
              onPress={() =>
                moveDevice({
                  lat: position.lat + STEP_DISTANCE_M / METERS_PER_DEGREE,
                  lng: position.lng,
                })
              }
            />
          )}
        </ChipGroup>
      </Field>
      <Field label={`Clock: ${new Date(useNow()).toISOString()}`}>
        <ChipGroup>
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <Chip key={label} label={label} onPress={() => advanceClock.run(durationMs)} />
          ))}
        </ChipGroup>
      </Field>
      <SwitchRow title="Connection" isOn={useIsOnline()} onChange={controls.setIsOnline} />
      <Field label="Codes and pushes">
        {outbox.data?.length === 0 && <AppText tone="secondary">Nothing has been sent.</AppText>}
        {outbox.data?.map(({ channel, recipient, title, text, sentAt }) => (
          <ListRow
            key={`${recipient}${sentAt}`}
            icon={channel === 'sms' ? 'message-text-outline' : 'bell-outline'}
            title={title || recipient}
            subtitle={text}
          />
        ))}
      </Field>
    </>
  );
}
