import { useNavigation } from '@react-navigation/native';
import { Check, Printer, Spool, Zap } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, Text } from '@/components/common';
import { AddMachineSheet } from '@/components/equipment/AddMachineSheet';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import { TECHS } from '@/domain/records/calculationFields';
import { listCompletedSetupSteps, SETUP_STEPS, type SetupStep } from '@/domain/setup';
import { useRecords } from '@/hooks/useRecords';

const STEP_ICONS = { printer: Printer, material: Spool, rates: Zap };

export function SetupChecklist() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const completedSteps = useRecords(records => listCompletedSetupSteps(records), []);
  const [activeSheet, setActiveSheet] = useState<'printer' | 'material' | null>(null);
  const closeSheet = () => setActiveSheet(null);

  function startStep(step: SetupStep) {
    if (step === 'rates') {
      navigation.navigate('PricingSettings');
    } else {
      setActiveSheet(step);
    }
  }

  function renderStep(step: SetupStep) {
    if (completedSteps.includes(step)) {
      return <ListRow key={step} icon={Check} tone="good" title={t(`setup.${step}.done`)} />;
    }
    return (
      <ListRow
        key={step}
        icon={STEP_ICONS[step]}
        title={t(`setup.${step}.title`)}
        subtitle={t(`setup.${step}.hint`)}
        onPress={() => startStep(step)}
      />
    );
  }

  const progress = (
    <Text variant="caps" tone="quiet">
      {t('setup.progress', { completed: completedSteps.length, total: SETUP_STEPS.length })}
    </Text>
  );

  return (
    <Section title={t('setup.title')} action={progress}>
      <RowGroup>{SETUP_STEPS.map(renderStep)}</RowGroup>
      {activeSheet === 'printer' && (
        <AddMachineSheet groups={TECHS} onAdded={closeSheet} onClose={closeSheet} />
      )}
      {activeSheet === 'material' && (
        <ReceiveSheet categories={['filament', 'resin']} onClose={closeSheet} />
      )}
    </Section>
  );
}
