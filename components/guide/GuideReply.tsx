import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { formatRadius } from '@/domain/geo/radius';
import type { GuideMessage } from '@/domain/guide/schemas';
import { getWiderRadiusM } from '@/domain/guide/search-plan';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { GuideLine } from './Bubbles';
import { CallFirstVetButton } from './CallFirstVetButton';
import { ResultCard } from './ResultCard';
import { UrgentAdvice } from './UrgentAdvice';

interface GuideReplyProps {
  message: GuideMessage;
  /** Given for the latest reply only, since a follow-up refines that one. */
  onAsk?: (text: string) => void;
  /** Given for a reply whose map is not mounted. */
  onShowMap?: () => void;
}

export function GuideReply({
  message: { text, search, resultRefs },
  onAsk,
  onShowMap,
}: GuideReplyProps): ReactNode {
  const context = useFormatContext();
  const widerRadiusM =
    search && resultRefs.length === 0 ? getWiderRadiusM(search.radiusM, context.usesMiles) : null;

  return (
    <View style={styles.reply}>
      {search?.isUrgent && <UrgentAdvice action={<CallFirstVetButton resultRefs={resultRefs} />} />}
      <GuideLine text={text} />
      {search && resultRefs.length > 0 && (
        <ResultCard resultRefs={resultRefs} search={search} onShowMap={onShowMap} />
      )}
      {onAsk && widerRadiusM !== null && (
        <Button
          isCompact
          icon="map-marker-radius-outline"
          label={t('guide.searchRadius', { radius: formatRadius(widerRadiusM, context) })}
          onPress={() => onAsk(t('guide.followUps.wider'))}
          style={styles.widen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: SPACE.md },
  widen: { alignSelf: 'flex-start', marginLeft: 40 },
});
