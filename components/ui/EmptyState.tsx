import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { getTint } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  iconColor?: string;
  illustration?: IllustrationName;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Below this window height, the full size would push the action under the tab bar. */
const MIN_FULL_SIZE_HEIGHT = 650;

/** Says what is missing and what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[
          styles.disc,
          isCompact && styles.compactDisc,
          { backgroundColor: iconColor ? getTint(iconColor) : colors.fill },
        ]}
      >
        {illustration && <Illustration name={illustration} size={isCompact ? 40 : 60} />}
        {icon && <Icon name={icon} size={isCompact ? 30 : 42} color={iconColor} />}
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" tone="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.action, isCompact && styles.compactAction]} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xl,
  },
  disc: {
    width: 96,
    height: 96,
    marginBottom: SPACE.md,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center', maxWidth: 310 },
  action: { marginTop: SPACE.lg, minWidth: 220 },
  compactContainer: { paddingVertical: SPACE.sm },
  compactDisc: { width: 64, height: 64, marginBottom: 0 },
  compactAction: { marginTop: SPACE.sm },
});
