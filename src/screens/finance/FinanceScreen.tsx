import { useState } from 'react';
import { Columns, Screen } from '@/components/common';
import { CashBreakdown } from '@/components/finance/CashBreakdown';
import { MonthlyTrend } from '@/components/finance/MonthlyTrend';
import { PeriodPicker } from '@/components/finance/PeriodPicker';
import { ProfitBreakdown } from '@/components/finance/ProfitBreakdown';
import { SummaryCard } from '@/components/finance/SummaryCard';
import { UnknownProfitNotice } from '@/components/finance/UnknownProfitNotice';
import { UnprofitableOrders } from '@/components/finance/UnprofitableOrders';
import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateFinanceSummary } from '@/domain/finance/summary';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecords } from '@/hooks/useRecords';

export default function FinanceScreen() {
  const now = useCurrentTime();
  const [period, setPeriod] = useState(() => getCalendarPeriod('month', now));
  const summary = useRecords(records => calculateFinanceSummary(records, period), [period]);
  return (
    <Screen wide>
      <Columns
        start={
          <>
            <PeriodPicker period={period} now={now} onChange={setPeriod} />
            <SummaryCard summary={summary} />
            {summary.profit === null && <UnknownProfitNotice summary={summary} />}
            <MonthlyTrend period={period} now={now} />
          </>
        }
        end={
          <>
            <ProfitBreakdown summary={summary} />
            <UnprofitableOrders summary={summary} />
            <CashBreakdown period={period} />
          </>
        }
      />
    </Screen>
  );
}
