import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/format/text';
import { getTint } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  url: string | null;
  size?: number;
}

const MIN_SIZE_FOR_TWO_INITIALS = 40;

/** A member's photo over their initials, which show while it loads or when there is none. */
export function Avatar({ name, url, size = 44 }: AvatarProps): ReactNode {
  const theme = useTheme();
  const hues = Object.values(theme.categories);
  const hue = hues[(name.length + (name.codePointAt(0) ?? 0)) % hues.length] ?? theme.colors.text;
  const initials = [...getInitials(name)]
    .slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)
    .join('');
  const frame = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View aria-hidden style={[styles.frame, frame, { backgroundColor: theme.colors.surface }]}>
      <View style={[styles.initials, { backgroundColor: getTint(hue) }]}>
        {initials ? (
          <AppText
            variant="bodyStrong"
            allowFontScaling={false}
            style={{ color: hue, fontSize: size * 0.42, lineHeight: size * 0.55 }}
          >
            {initials}
          </AppText>
        ) : (
          <Icon name="account" size={size * 0.55} color={hue} />
        )}
      </View>
      {url && <Image source={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  initials: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
