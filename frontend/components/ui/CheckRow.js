import Icon from './Icon';
import ListRow from './ListRow';

/**
 * A row that is selected or not. Further props go to `ListRow`.
 * @param {{ isChecked: boolean, role?: 'checkbox' | 'radio', title: string, caption?: string, onPress: () => void }} props
 */
export default function CheckRow({ isChecked, role = 'checkbox', ...rowProps }) {
  return (
    <ListRow {...rowProps} role={role} aria-checked={isChecked}>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'accent' : undefined}
        size={24}
      />
    </ListRow>
  );
}
