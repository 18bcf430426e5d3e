import MachineQueryField from '@/components/machine/MachineQueryField';
import IconButton from '@/components/ui/IconButton';

/**
 * The fleet's search field, with a button that clears it.
 * @param {{ query: string, onChange: (query: string) => void, onFocusChange: (isFocused: boolean) => void }} props
 */
export default function SearchField({ query, onChange, onFocusChange }) {
  const clearButton = (
    <IconButton isPlain icon="close-circle" label="Clear search" onPress={() => onChange('')} />
  );
  return (
    <MachineQueryField
      autoFocus
      label="Search machines"
      value={query}
      onChangeText={onChange}
      onFocusChange={onFocusChange}
    >
      {query !== '' && clearButton}
    </MachineQueryField>
  );
}
