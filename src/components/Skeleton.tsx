import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { createStyles, radius } from '../theme';
import { Card } from './Card';
import { Column } from './layout';

function SkeletonBar({ width, height = 14 }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBar width="60%" height={18} />
          <SkeletonBar width="85%" />
          <SkeletonBar width="35%" height={22} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderRadius: radius.pill, backgroundColor: colors.divider },
}));
