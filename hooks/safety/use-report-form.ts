import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { describeIssue } from '@/domain/core/schemas';
import { REPORT_REASONS, reportNoteSchema, type ReportTarget } from '@/domain/safety/reports';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { submitReport } from '@/services/safety';

import { closeReportSheet } from './report-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { confirmDiscard } from '../core/use-discard-guard';
import { useZodForm } from '../core/use-zod-form';

const reportFormSchema = z.object({
  reason: z
    .string()
    .refine(reason => reason !== '', describeIssue('report_reason_required'))
    .pipe(z.enum(REPORT_REASONS)),
  note: reportNoteSchema,
});
type ReportValues = z.output<typeof reportFormSchema>;

export interface ReportForm {
  control: Control<z.input<typeof reportFormSchema>, unknown, ReportValues>;
  isSubmitting: boolean;
  submit: () => Promise<unknown>;
  /** Asks first when a note has been typed. */
  close: () => Promise<void>;
}

export function useReportForm(target: ReportTarget): ReportForm {
  const firebase = useFirebase();
  const form = useZodForm(reportFormSchema, { reason: '', note: '' });
  const action = useAction({
    perform: (values: ReportValues) => submitReport(firebase, { ...values, target }),
    onSuccess: () => {
      closeReportSheet();
      showToast(t('report.sent'));
    },
  });

  async function closeSheet(): Promise<void> {
    if (form.getValues('note').trim() === '' || (await confirmDiscard())) closeReportSheet();
  }

  return {
    control: form.control,
    isSubmitting: action.isPending,
    submit: form.handleSubmit(values => action.run(values)),
    close: closeSheet,
  };
}
