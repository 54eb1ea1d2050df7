import { Stack } from '@/components/common';
import { GapList } from '../gaps/GapList';
import { DeferredQuoteProvider } from './DeferredQuoteProvider';
import { QuoteDetails } from './QuoteDetails';

export function CalculatorResults() {
  return (
    <Stack gap="lg" testID="calculator-results">
      <GapList />
      <DeferredQuoteProvider>
        <QuoteDetails />
      </DeferredQuoteProvider>
    </Stack>
  );
}
