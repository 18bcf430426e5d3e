import { useState } from 'react';
import Button from '@/components/ui/Button';
import { useMachineMute } from '@/hooks/alerts/useMutes';
import MuteDialog from './MuteDialog';
import UnmuteButton from './UnmuteButton';

/**
 * Mutes a machine after asking for how long, or unmutes it.
 * @param {{ machine: { id: string, name: string }, style?: import('react-native').ViewStyle }} props
 */
export default function MuteButton({ machine, style }) {
  const mute = useMachineMute(machine.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {mute ? (
        <UnmuteButton machine={machine} style={style} />
      ) : (
        <Button
          variant="inset"
          label="Mute"
          accessibilityHint={`Pauses alerts for ${machine.name}`}
          isCompact
          onPress={() => setIsDialogOpen(true)}
          style={style}
        />
      )}
      {isDialogOpen && <MuteDialog machine={machine} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
