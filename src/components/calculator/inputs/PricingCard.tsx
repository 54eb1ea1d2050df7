import { Card } from '@/components/common';
import { KeepProfitBanner } from './KeepProfitBanner';
import { PricingFields } from './PricingFields';
import { PricingModeSwitch } from './PricingModeSwitch';

export function PricingCard() {
  return (
    <Card>
      <PricingModeSwitch />
      <PricingFields />
      <KeepProfitBanner />
    </Card>
  );
}
