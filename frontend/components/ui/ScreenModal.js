import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * A modal that belongs to one screen. It hides while another screen is open, such as one that a
 * notification opened, which it would otherwise cover.
 * @param {import('react-native').ModalProps} props
 */
export default function ScreenModal({ animationType, ...modalProps }) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : animationType}
      supportedOrientations={['portrait', 'landscape']}
      {...modalProps}
    />
  );
}
