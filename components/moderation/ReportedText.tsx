import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface ReportedTextProps {
  /** The text when it was first reported. */
  excerpt: string;
  /** Null when the target is gone, and undefined until it has loaded. */
  currentText: string | null | undefined;
}

function Quotation({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  if (text === '') return null;
  return (
    <View style={styles.quotation}>
      <AppText>{text}</AppText>
    </View>
  );
}

export function ReportedText({ excerpt, currentText }: ReportedTextProps): ReactNode {
  const isEdited = typeof currentText === 'string' && currentText !== excerpt;
  return (
    <>
      <Quotation text={excerpt} />
      {(isEdited || currentText === null) && (
        <AppText variant="caption" tone="caution">
          {t(isEdited ? 'reportQueue.editedSince' : 'reportQueue.targetGone')}
        </AppText>
      )}
      {isEdited && <Quotation text={currentText} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quotation: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
}));
