import { SegmentedControl } from '../../components/form/SegmentedControl';
import { LIST_LABELS, LIST_TYPES, type ListType } from '../../import-export/listTypes';

const OPTIONS = LIST_TYPES.map((type) => ({ value: type, label: LIST_LABELS[type] }));

interface ListTypeControlProps {
  value: ListType;
  onChange: (type: ListType) => void;
}

export function ListTypeControl({ value, onChange }: ListTypeControlProps) {
  return <SegmentedControl label="List type" options={OPTIONS} value={value} onChange={onChange} />;
}
