import { useState } from 'react';
import FleetPending from '@/components/fleet/FleetPending';
import RefreshFailureBanner from '@/components/fleet/RefreshFailureBanner';
import MachineMenu from '@/components/machine/MachineMenu';
import MoneySection from '@/components/machine/MoneySection';
import OverviewSection from '@/components/machine/OverviewSection';
import { getStatusAppearance } from '@/components/machine/statusAppearance';
import LockedFeature from '@/components/premium/LockedFeature';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { formatModelAndId } from '@/domain/fleet/fleet';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useFleetRefresh, useMachine } from '@/hooks/fleet/useFleet';

const SECTIONS = [
  { value: 'overview', label: 'Overview', Section: OverviewSection },
  { value: 'money', label: 'Money', Section: MoneySection },
];

function MachineSections({ machine }) {
  const [sectionName, setSectionName] = useState('overview');
  const { Section } = SECTIONS.find(({ value }) => value === sectionName);
  return (
    <>
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={sectionName}
        onChange={setSectionName}
      />
      <Section machine={machine} />
    </>
  );
}

function UnknownMachine() {
  if (!useStoreValue('fleet', (fleet) => fleet.machines !== null)) return <FleetPending />;
  return (
    <EmptyState
      icon="help"
      tone="neutral"
      title="Machine not found"
      message="Vast.ai does not list this machine for your key. Pull down to check again."
    />
  );
}

/** Everything about one machine. */
export default function MachineDetailScreen({ route }) {
  const machine = useMachine(route.params.machineId);
  const refresh = useFleetRefresh();
  const isLive = machine?.isLocked === false;
  return (
    <Screen refresh={refresh}>
      <ScreenHeader
        hasBackButton
        title={machine?.name ?? 'Machine'}
        subtitle={machine && formatModelAndId(machine)}
      >
        {isLive && <Chip {...getStatusAppearance(machine.status)} />}
        {isLive && <MachineMenu key={machine.id} machine={machine} />}
      </ScreenHeader>
      <RefreshFailureBanner />
      {!machine && <UnknownMachine />}
      {machine?.isLocked && (
        <LockedFeature
          title="This machine is locked"
          message="The free plan shows one live machine. Premium shows them all."
        />
      )}
      {/* A notification can switch the machine, and an open dialog must not follow. */}
      {isLive && <MachineSections key={machine.id} machine={machine} />}
    </Screen>
  );
}
