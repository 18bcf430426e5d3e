import ConsoleButton from '@/components/app/ConsoleButton';
import MachineEarningsCard from '@/components/earnings/MachineEarningsCard';
import PriceOutcomesCard from '@/components/history/PriceOutcomesCard';
import MarketContextCard from '@/components/market/MarketContextCard';
import MachineProfitCard from '@/components/profit/MachineProfitCard';
import Columns from '@/components/ui/Columns';
import { CONSOLE_URLS } from '@/domain/app/links';
import { useIsPremium } from '@/hooks/app/useRuntime';

/**
 * What a machine earns and costs, and how its price compares.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MoneySection({ machine }) {
  const isPremium = useIsPremium();
  return (
    <Columns>
      <>
        <MachineEarningsCard machine={machine} />
        {isPremium && <MachineProfitCard machine={machine} />}
      </>
      <>
        {isPremium && <PriceOutcomesCard machine={machine} />}
        {isPremium && <MarketContextCard machine={machine} />}
        <ConsoleButton
          variant="secondary"
          label="Change price on Vast.ai"
          url={CONSOLE_URLS.machines}
        />
      </>
    </Columns>
  );
}
