import { useState } from 'react';
import Button from '@/components/ui/Button';
import { getMuteTarget } from '@/domain/alerts/mutes';
import { useMuteDescription } from '@/hooks/alerts/useMutes';
import MuteDialog from './MuteDialog';
import UnmuteButton from './UnmuteButton';

/**
 * Mutes either `machine` or every machine of `site` after asking for how long, or unmutes them.
 * @param {object} props
 * @param {{ id: string, name: string }} [props.machine]
 * @param {import('@/domain/alerts/mutes').MuteTarget} [props.site]
 * @param {string} [props.label]
 * @param {import('react-native').ViewStyle} [props.style]
 */
export default function MuteButton({ machine, site, label = 'Mute', style }) {
  const target = site ?? getMuteTarget(machine);
  const isMuted = useMuteDescription(target.machineIds) !== undefined;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {isMuted ? (
        <UnmuteButton target={target} style={style} />
      ) : (
        <Button
          variant="inset"
          label={label}
          accessibilityHint={`Pauses alerts for ${target.name}`}
          isCompact
          onPress={() => setIsDialogOpen(true)}
          style={style}
        />
      )}
      {isDialogOpen && <MuteDialog target={target} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
