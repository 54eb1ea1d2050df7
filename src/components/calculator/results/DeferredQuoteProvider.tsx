import { useContext, useDeferredValue, type PropsWithChildren } from 'react';
import { QuoteContext } from '../calculatorContext';

/** Updates `children` in a background render, after the typed text and the price are shown. */
export function DeferredQuoteProvider({ children }: PropsWithChildren) {
  const deferredState = useDeferredValue(useContext(QuoteContext));
  return <QuoteContext value={deferredState}>{children}</QuoteContext>;
}
