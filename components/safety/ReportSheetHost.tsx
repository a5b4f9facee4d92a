import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { getTargetPath, MAX_REPORT_NOTE_LENGTH, type ReportTarget } from '@/domain/safety/reports';
import { useReportStore } from '@/hooks/safety/report-store';
import { useReportForm } from '@/hooks/safety/use-report-form';
import { t } from '@/locales/translate';

import { ReportReasonField } from './ReportReasonField';

function ReportSheet({ target }: { target: ReportTarget }): ReactNode {
  const { control, isSubmitting, submit, close } = useReportForm(target);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  function handleSubmit(): void {
    Keyboard.dismiss();
    void submit();
  }

  return (
    <Sheet
      title={t(`report.titles.${target.type}`)}
      onClose={close}
      footer={<Button label={t('report.submit')} isBusy={isSubmitting} onPress={handleSubmit} />}
    >
      {/* Above the keyboard there is room for the note only. The form keeps the reason. */}
      {!isKeyboardVisible && <ReportReasonField control={control} />}
      <FormTextField
        control={control}
        name="note"
        label={t('report.noteLabel')}
        placeholder={t('report.notePlaceholder')}
        hint={t('report.intro')}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}

/** Mounted at the root, so that the sheet outlives the row or viewer that opened it. */
export function ReportSheetHost(): ReactNode {
  const target = useReportStore(state => state.target);
  return target && <ReportSheet key={getTargetPath(target)} target={target} />;
}
