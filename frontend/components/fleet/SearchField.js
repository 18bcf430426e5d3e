import IconButton from '@/components/ui/IconButton';
import TextField from '@/components/ui/TextField';

/**
 * The fleet's search field, with a button that clears it.
 * @param {{ query: string, onChange: (query: string) => void, onFocusChange: (isFocused: boolean) => void }} props
 */
export default function SearchField({ query, onChange, onFocusChange }) {
  const clearButton = (
    <IconButton isPlain icon="close-circle" label="Clear search" onPress={() => onChange('')} />
  );
  return (
    <TextField
      autoFocus
      isLabelHidden
      label="Search machines"
      placeholder="Name, ID or GPU model"
      returnKeyType="search"
      maxLength={100}
      value={query}
      onChangeText={onChange}
      onFocusChange={onFocusChange}
    >
      {query !== '' && clearButton}
    </TextField>
  );
}
