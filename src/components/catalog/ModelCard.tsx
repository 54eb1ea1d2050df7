import { Ellipsis, PackagePlus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Stack, Text } from '@/components/common';
import { FigureColumns } from '@/components/stock/FigureColumns';
import { listComponents, type Model } from '@/domain/catalog/jobs';
import { estimatePieceCost } from '@/domain/catalog/production';
import { getStock } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';

interface Props {
  model: Model;
  onMoveToStock(): void;
  onOpenMenu(): void;
}

export function ModelCard({ model, onMoveToStock, onOpenMenu }: Props) {
  const { t } = useTranslation(['catalog', 'stock']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { components, qtyLeft, pieceCost } = useRecords(
    records => ({
      components: listComponents(records, model),
      qtyLeft: getStock(records, model.itemId).qtyLeft,
      pieceCost: estimatePieceCost(records, model),
    }),
    [model],
  );
  const componentTexts = components.map(({ item, qty }) =>
    t('component', { qty: format.quantity(qty, item.unit), name: item.name }),
  );
  const stockFigure = { label: t('inStock'), value: format.quantity(qtyLeft, 'pcs') };
  const costFigure = { label: t('pieceCost'), value: format.money(pieceCost) };

  return (
    <Card testID="catalog-model">
      <Stack row align="flex-start">
        <Stack grow gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {model.name}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={3}>
            {joinDetails(componentTexts)}
          </Text>
        </Stack>
        <IconButton
          icon={Ellipsis}
          label={t('actions', { name: model.name })}
          onPress={onOpenMenu}
        />
      </Stack>
      <Stack row>
        <Stack grow>
          <FigureColumns figures={seeMoney ? [stockFigure, costFigure] : [stockFigure]} />
        </Stack>
        {!model.archived && (
          <Button
            icon={PackagePlus}
            label={t('stock:actions.toStock')}
            aria-label={t('toStock.title', { name: model.name })}
            onPress={onMoveToStock}
          />
        )}
      </Stack>
    </Card>
  );
}
