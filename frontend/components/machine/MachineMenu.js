import { useState } from 'react';
import { View } from 'react-native';
import MuteRow from '@/components/alerts/MuteRow';
import ConsoleButton from '@/components/app/ConsoleButton';
import Dialog from '@/components/ui/Dialog';
import Divider from '@/components/ui/Divider';
import IconButton from '@/components/ui/IconButton';
import { CONSOLE_URLS } from '@/domain/app/links';
import { useIsPremium } from '@/hooks/app/useRuntime';
import NicknameRow from './NicknameRow';

/**
 * The header button of Machine Detail, and the actions that it opens.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineMenu({ machine }) {
  const isPremium = useIsPremium();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog icon="server" title={machine.name} closeLabel="Done" onClose={closeMenu}>
          <View>
            <NicknameRow machine={machine} />
            {isPremium && <Divider />}
            {isPremium && <MuteRow machine={machine} />}
          </View>
          <ConsoleButton
            isCompact
            variant="inset"
            label="Open on Vast.ai"
            url={CONSOLE_URLS.machines}
          />
        </Dialog>
      )}
    </>
  );
}
