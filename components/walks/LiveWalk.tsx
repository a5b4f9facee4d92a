import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { type ActiveWalk, isOverdue } from '@/domain/walks/active-walk';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useDevicePosition } from '@/hooks/location/position-store';
import { useActiveRoute, useWalkControls } from '@/hooks/walks/use-active-walk';
import { useWalkPets } from '@/hooks/walks/use-walk-pets';
import { formatCompanions } from '@/lib/format/pet-names';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { EndTimeSheet } from './EndTimeSheet';
import { LiveFigures } from './LiveFigures';
import { LiveNotices } from './LiveNotices';
import { RouteMap } from './RouteMap';
import { WalkCover } from './WalkScene';

export function LiveWalk({ walk }: { walk: ActiveWalk }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clock } = useAdapters();
  const { pause, resume, finish, discard } = useWalkControls(walk);
  const [isAskingEnd, setIsAskingEnd] = useState(false);
  const route = useActiveRoute(walk);
  const devicePosition = useDevicePosition();
  const position = walk.odometer.anchor ?? route.at(-1) ?? (walk.isTracked ? devicePosition : null);
  const companions = formatCompanions(useWalkPets(walk));
  const isRecording = walk.status === 'recording';

  function requestFinish(): void {
    const now = clock.getNow();
    if (isOverdue(walk, now)) setIsAskingEnd(true);
    else void finish.run(now);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.picture}>
        {position ? (
          <RouteMap route={route} end={position} />
        ) : (
          <WalkCover>
            {walk.isTracked && isRecording && (
              <AppText variant="secondary">{t('liveWalk.findingPosition')}</AppText>
            )}
          </WalkCover>
        )}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <View>
          <AppText variant="heading">{t(`liveWalk.status.${walk.status}`)}</AppText>
          {companions && (
            <AppText variant="secondary" tone="secondary" numberOfLines={2}>
              {companions}
            </AppText>
          )}
        </View>
        <LiveFigures walk={walk} />
        <LiveNotices walk={walk} />
      </ScrollView>
      <ActionBar>
        <View style={styles.buttons}>
          <Button
            variant="outline"
            label={t(isRecording ? 'liveWalk.pause' : 'liveWalk.resume')}
            icon={isRecording ? 'pause' : 'play'}
            onPress={isRecording ? pause.run : resume.run}
            style={styles.button}
          />
          <Button
            label={t(walk.status === 'interrupted' ? 'liveWalk.save' : 'liveWalk.finish')}
            isBusy={finish.isPending}
            onPress={requestFinish}
            style={styles.button}
          />
        </View>
      </ActionBar>
      <View style={[styles.topBar, { top: insets.top + SPACE.sm }]}>
        <IconButton
          variant="floating"
          icon="chevron-down"
          accessibilityLabel={t('common.back')}
          onPress={goBack}
        />
        <IconButton
          variant="floating"
          icon="trash-can-outline"
          accessibilityLabel={t('liveWalk.discard')}
          onPress={discard.run}
        />
      </View>
      {isAskingEnd && (
        <EndTimeSheet
          walk={walk}
          route={route}
          finish={finish}
          onClose={() => setIsAskingEnd(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  picture: { flex: 1, minHeight: '35%', overflow: 'hidden' },
  panel: {
    flexGrow: 0,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  panelContent: { padding: SPACE.edge, gap: SPACE.lg },
  buttons: { flexDirection: 'row', gap: SPACE.md },
  button: { flex: 1, paddingHorizontal: SPACE.md },
  topBar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
