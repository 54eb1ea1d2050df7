import { Stack } from '@/components/common';
import { useAccess } from '@/hooks/useReplica';
import { ClientFold } from './ClientFold';
import { ExtrasFold } from './ExtrasFold';
import { FailureFold } from './FailureFold';
import { FeesFold } from './FeesFold';
import { JobCard } from './JobCard';
import { LaborFold } from './LaborFold';
import { MachinesFold } from './MachinesFold';
import { PricingCard } from './PricingCard';
import { QuantityFold } from './QuantityFold';
import { SaveTemplateButton } from './SaveTemplateButton';
import { StartActions } from './StartActions';

export function CalculatorInputs() {
  const { seeMoney } = useAccess();
  return (
    <>
      <StartActions />
      <JobCard />
      {seeMoney && <PricingCard />}
      <Stack gap="sm">
        <ClientFold />
        <QuantityFold />
        <LaborFold />
        <ExtrasFold />
        <MachinesFold />
        {seeMoney && <FailureFold />}
        {seeMoney && <FeesFold />}
      </Stack>
      <SaveTemplateButton />
    </>
  );
}
