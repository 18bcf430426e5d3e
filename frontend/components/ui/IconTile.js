import { layout } from '@/styles/layout';
import Icon from './Icon';
import Tinted from './Tinted';

/**
 * An icon on a tinted rounded square.
 * @param {{ icon: string, tone?: import('@/styles/tokens').Tone, size?: number }} props
 */
export default function IconTile({ icon, tone = 'neutral', size = 34 }) {
  return (
    <Tinted
      tone={tone}
      style={[layout.centered, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </Tinted>
  );
}
