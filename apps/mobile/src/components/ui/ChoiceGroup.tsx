import { ChipGroup, type ChipGroupProps } from './ChipGroup'

interface Props<Value> extends Omit<ChipGroupProps<Value>, 'chosen' | 'onPress' | 'single'> {
  readonly value: Value
  readonly onChange: (value: Value) => void
}

/** One choice among a few. */
export function ChoiceGroup<Value>({ value, onChange, ...props }: Props<Value>) {
  return <ChipGroup {...props} single chosen={[value]} onPress={onChange} />
}
