import TextField from '@/components/ui/TextField';

/**
 * The input for a query to `searchMachines`.
 * @param {Parameters<typeof TextField>[0]} props
 */
export default function MachineQueryField(props) {
  return (
    <TextField
      isLabelHidden
      placeholder="Name, ID or GPU model"
      returnKeyType="search"
      maxLength={100}
      {...props}
    />
  );
}
