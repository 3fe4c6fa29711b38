import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { type RequestPhotoView, useGetRequestQuery } from '../../services/api/generated';
import { AnswersCard } from './AnswersCard';
import { PeriodReviewCard } from './PeriodReview';
import { Photo, useSentPhotoSource } from './photos/Photo';
import { PhotoGrid } from './photos/PhotoGrid';
import { RequestCard } from './RequestCard';

export function RequestAnswersScreen({ route }: RouteProps<'RequestAnswers'>) {
  const { t } = useTranslation();
  const query = useGetRequestQuery({ requestId: route.params.requestId });
  return (
    <Screen
      title={t('requests.detail.answers')}
      subtitle={query.currentData?.serviceName}
      onRefresh={query.refetch}
    >
      <QueryStateView query={query}>
        {({ answers, contactPreference, attachments, periodReview, appealedRequest }) => (
          <>
            <AnswersCard answers={answers} contactPreference={contactPreference} />
            {Array.from(new Set(attachments.map(({ label }) => label)), (label) => (
              <SentPhotosCard
                key={label ?? ''}
                label={label ?? t('requests.answers.laterPhotos')}
                photos={attachments.filter((photo) => photo.label === label)}
              />
            ))}
            {periodReview && <PeriodReviewCard review={periodReview} />}
            {appealedRequest && (
              <>
                <Heading>{t('requests.appeal.appealedRequest')}</Heading>
                <RequestCard request={appealedRequest} />
              </>
            )}
          </>
        )}
      </QueryStateView>
    </Screen>
  );
}

function SentPhotosCard({ label, photos }: { label: string; photos: RequestPhotoView[] }) {
  const { t } = useTranslation();
  return (
    <Card title={label}>
      <PhotoGrid>
        {photos.map(({ uploadId }, index) => (
          <SentPhoto
            key={uploadId}
            uploadId={uploadId}
            name={t('requests.photos.name', { label, number: index + 1 })}
          />
        ))}
      </PhotoGrid>
    </Card>
  );
}

function SentPhoto({ uploadId, name }: { uploadId: string; name: string }) {
  return <Photo source={useSentPhotoSource(uploadId)} name={name} />;
}
