import { ChecklistStepRow } from './ChecklistStepRow';
import { PracticeStepRow } from './PracticeStepRow';

/** The row for the kind of `step`. Without `onPress`, as in the clinician's preview, it is read-only. */
export function DayStepRow(rowProps) {
  const Row = rowProps.step.kind === 'practice' ? PracticeStepRow : ChecklistStepRow;
  return <Row {...rowProps} />;
}
