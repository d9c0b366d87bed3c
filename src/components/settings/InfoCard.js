import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';

/** A titled card of prose. Each line of `text` is a paragraph. */
export function InfoCard({ icon, tone, title, text, children }) {
  return (
    <Card>
      <SectionHeader icon={icon} tone={tone} title={title} />
      {text.split('\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {children}
    </Card>
  );
}
