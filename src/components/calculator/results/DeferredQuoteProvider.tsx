import { useContext, useDeferredValue, type PropsWithChildren } from 'react';
import { DeferredQuoteContext, QuoteContext } from '../calculatorContext';

/** Updates `children` in a background render, after the typed text and the price are shown. */
export function DeferredQuoteProvider({ children }: PropsWithChildren) {
  const deferredState = useDeferredValue(useContext(QuoteContext));
  return <DeferredQuoteContext value={deferredState}>{children}</DeferredQuoteContext>;
}
