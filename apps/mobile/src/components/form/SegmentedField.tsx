import { Section } from '../Card';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A SegmentedControl whose `label` is also shown above it. */
export function SegmentedField<Value>(props: SegmentedControlProps<Value>) {
  return (
    <Section title={props.label}>
      <SegmentedControl {...props} />
    </Section>
  );
}
