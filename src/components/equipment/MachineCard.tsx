import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, Stack, Text } from '@/components/common';
import { calculateHoursRun, calculatePayback } from '@/domain/equipment/payback';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { space } from '@/theme';
import { MachineRow } from './MachineRow';
import { PaybackBar } from './PaybackBar';

interface Props {
  machine: Row<'machine'>;
  isPrinting: boolean;
  now: number;
}

export function MachineCard({ machine, isPrinting, now }: Props) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const format = useFormat();
  const { seeMoney } = useAccess();
  const hoursRun = useRecords(records => calculateHoursRun(records, machine, now), [machine, now]);
  const paybackPct = useRecords(
    records => (seeMoney ? calculatePayback(records, machine).paybackPct : null),
    [machine, seeMoney],
  );
  const printingBadge = <Badge tone="good" label={t('list.printing')} />;
  return (
    <Card flush onPress={() => navigation.navigate('Machine', { id: machine.id })}>
      <MachineRow
        machine={machine}
        end={isPrinting ? printingBadge : <Icon icon={ChevronRight} />}
      />
      <Stack gap="sm" style={styles.usage}>
        {paybackPct !== null && (
          <View aria-hidden>
            <PaybackBar paybackPct={paybackPct} />
          </View>
        )}
        <Stack row wrap justify="space-between">
          <Text variant="small" tone="quiet">
            {t('list.hoursRun', { hours: format.number(hoursRun, 1) })}
          </Text>
          {paybackPct !== null && (
            <Text variant="label">
              {t('list.paidBack', { percent: format.percent(paybackPct) })}
            </Text>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
