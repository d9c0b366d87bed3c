import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { SectionHeader } from '../SectionHeader';

/** A group of ListRows, with an optional `title`. */
export function SettingsCard({ title, children }) {
  return (
    <Card role="group" aria-label={title}>
      {title && <SectionHeader title={title} />}
      <DividedList>{children}</DividedList>
    </Card>
  );
}
