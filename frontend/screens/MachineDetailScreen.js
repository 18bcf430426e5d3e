import { useState } from 'react';
import RefreshFailureBanner from '@/components/fleet/RefreshFailureBanner';
import AbsenceCard from '@/components/machine/AbsenceCard';
import HistorySection from '@/components/machine/HistorySection';
import MachineMenu from '@/components/machine/MachineMenu';
import MachineSubtitle from '@/components/machine/MachineSubtitle';
import MoneySection from '@/components/machine/MoneySection';
import OverviewSection from '@/components/machine/OverviewSection';
import { getStatusAppearance } from '@/components/machine/statusAppearance';
import UnknownMachine from '@/components/machine/UnknownMachine';
import LockedFeature from '@/components/premium/LockedFeature';
import Chip from '@/components/ui/Chip';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useMachine } from '@/hooks/fleet/useFleet';
import { useMachineRefresh } from '@/hooks/machine/useMachineRefresh';

const SECTIONS = [
  { value: 'overview', label: 'Overview', Section: OverviewSection },
  { value: 'history', label: 'History', Section: HistorySection },
  { value: 'money', label: 'Money', Section: MoneySection },
];

function MachineSections({ machine, initialSection = 'overview' }) {
  const [sectionName, setSectionName] = useState(initialSection);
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

/** Everything about one machine. */
export default function MachineDetailScreen({ route }) {
  const machine = useMachine(route.params.machineId);
  const refresh = useMachineRefresh(route.params.machineId);
  const isLive = machine?.isLocked === false;
  return (
    <Screen refresh={refresh}>
      <ScreenHeader
        hasBackButton
        title={machine?.name ?? 'Machine'}
        subtitle={machine && <MachineSubtitle machine={machine} />}
        badge={isLive && <Chip {...getStatusAppearance(machine)} />}
      >
        {isLive && <MachineMenu key={machine.id} machine={machine} />}
      </ScreenHeader>
      <RefreshFailureBanner />
      {!machine && <UnknownMachine key={route.params.machineId} />}
      {machine?.absentSince && <AbsenceCard key={`absence:${machine.id}`} machine={machine} />}
      {machine?.isLocked && !machine.absentSince && (
        <LockedFeature
          title="This machine is locked"
          message="The free plan shows one live machine. Premium shows them all."
        />
      )}
      {/* A notification can switch the machine, and an open dialog must not follow. */}
      {isLive && (
        <MachineSections key={machine.id} machine={machine} initialSection={route.params.section} />
      )}
    </Screen>
  );
}
