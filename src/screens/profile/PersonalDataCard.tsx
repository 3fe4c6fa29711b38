import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DividedList, ValueRow } from '../../components/ListRow';
import { useIsCompact } from '../../components/useIsCompact';
import { redactCpf } from '../../domain/cpf';
import { formatDate } from '../../domain/dates';
import { STATE_NAMES } from '../../domain/states';
import { spellDigits } from '../../domain/text';
import type { Profile } from '../../services/api/generated';
import { size } from '../../theme';

/** The agency's record, which only a request can correct. */
export function PersonalDataCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { fullName, socialName, birthDate, motherName, birthState } = profile;
  const cpf = redactCpf(profile.cpf);
  const notRecorded = t('profile.personal.notRecorded');

  return (
    <Card
      title={t('profile.personal.title')}
      aside={!isCompact && <Icon name="lock" size={size.smallIcon} color="textSecondary" />}
    >
      <DividedList>
        {socialName && <ValueRow label={t('profile.personal.socialName')} value={socialName} />}
        {socialName && <ValueRow label={t('profile.personal.civilName')} value={fullName} />}
        <ValueRow
          label={t('profile.personal.cpf')}
          value={cpf}
          spokenValue={t('profile.personal.spokenCpf', { digits: spellDigits(cpf) })}
        />
        <ValueRow label={t('profile.personal.birthDate')} value={formatDate(birthDate)} />
        <ValueRow
          label={t('profile.personal.birthState')}
          value={birthState ? STATE_NAMES[birthState] : notRecorded}
        />
        <ValueRow label={t('profile.personal.motherName')} value={motherName ?? notRecorded} />
      </DividedList>
      <Button
        variant="text"
        label={t('profile.personal.requestCorrection')}
        onPress={() => navigation.navigate('RequestForm', { serviceCode: 'correct_personal_data' })}
      />
    </Card>
  );
}
