import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useListDeclarationPagesInfiniteQuery } from '../../services/api/declarations';
import { useListBenefitsQuery } from '../../services/api/generated';
import { DeclarationCard } from './DeclarationCard';
import { NoBenefitMessage } from './NoBenefitMessage';

export function DeclarationsScreen({ navigation }: RouteProps<'Declarations'>) {
  const { t } = useTranslation();
  const declarations = useListDeclarationPagesInfiniteQuery();
  const hasNoBenefit = useListBenefitsQuery().currentData?.length === 0;

  return (
    <Screen
      title={t('declarations.title')}
      subtitle={t('declarations.subtitle')}
      isScrollable={false}
      footer={
        !hasNoBenefit && (
          <Button
            icon="add"
            label={t('declarations.issueNew')}
            onPress={() => navigation.navigate('DeclarationForm')}
          />
        )
      }
    >
      <PagedList
        query={declarations}
        renderItem={(declaration) => <DeclarationCard declaration={declaration} />}
        empty={
          hasNoBenefit ? (
            <NoBenefitMessage />
          ) : (
            <MessageView
              icon="verified"
              title={t('declarations.empty.title')}
              message={t('declarations.empty.message')}
            />
          )
        }
      />
    </Screen>
  );
}
