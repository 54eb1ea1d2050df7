import { useNavigation } from '@react-navigation/native';
import { Rotate3d } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Segmented, Stack } from '@/components/common';
import { FieldFrame } from '@/components/form';
import type { Decimal } from '@/domain/numbers/exact';
import { TECHS, type Tech } from '@/domain/records/calculationFields';
import { InfillField } from './InfillField';

interface Props {
  tech: Tech;
  infillPct: Decimal | null;
  onTechChange(tech: Tech): void;
  onInvalidChange(isInvalid: boolean): void;
}

export function MeshCard({ tech, infillPct, onTechChange, onInvalidChange }: Props) {
  const { t } = useTranslation('slicer');
  const navigation = useNavigation();
  const options = TECHS.map(value => ({ value, label: t(`tech.${value}`) }));
  return (
    <Card>
      <Segmented label={t('tech.label')} options={options} value={tech} onChange={onTechChange} />
      <Stack row>
        {tech === 'fdm' && <InfillField value={infillPct} onInvalidChange={onInvalidChange} />}
        <FieldFrame grow label={t('mesh.model')}>
          <Button
            icon={Rotate3d}
            label={t('mesh.view')}
            onPress={() => navigation.navigate('Viewer', undefined, { pop: true })}
          />
        </FieldFrame>
      </Stack>
    </Card>
  );
}
