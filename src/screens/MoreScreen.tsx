import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, Section, Text } from '@/components/common';
import { MORE_GROUPS, listGroupPages } from '@/navigation/destinations';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { version } from '../../package.json';

export default function MoreScreen() {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const groups = MORE_GROUPS.map(group => ({ group, pages: listGroupPages(group, openRoutes) }));
  return (
    <Screen>
      {groups
        .filter(({ pages }) => pages.length > 0)
        .map(({ group, pages }) => (
          <Section key={group} title={t(`groups.${group}`)}>
            <RowGroup>
              {pages.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`${name}.title`)}
                  subtitle={t(`${name}.hint`)}
                  onPress={() => navigation.navigate(name)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      <Text variant="small" tone="quiet" align="center">
        {t('version', { version })}
      </Text>
    </Screen>
  );
}
