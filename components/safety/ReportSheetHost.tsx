export function ReportSheetHost(): null {
  return null;
}
