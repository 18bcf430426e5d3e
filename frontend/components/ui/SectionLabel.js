import { space } from '@/styles/tokens';
import AppText from './AppText';

/**
 * The uppercase heading above a card or a control.
 * @param {{ children: string }} props
 */
export default function SectionLabel({ children }) {
  return (
    <AppText
      variant="overline"
      role="heading"
      style={{ marginTop: space.sm, marginBottom: -space.xs, marginLeft: space.xs }}
    >
      {children}
    </AppText>
  );
}
