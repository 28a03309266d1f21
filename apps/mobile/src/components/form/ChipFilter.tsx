import { Chip, ChipGroup } from '../Chip';

export interface ChipFilterProps<Value extends string> {
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
}

/** One checkbox chip per value. */
export function ChipFilter<Value extends string>({
  values,
  selectedValues,
  getLabel,
  onChange,
}: ChipFilterProps<Value>) {
  const toggleValue = (value: Value) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  return (
    <ChipGroup>
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}
