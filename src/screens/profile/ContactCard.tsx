import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { DividedList, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatPhone } from '../../domain/contact';
import { formatProtocol } from '../../domain/text';
import { t } from '../../i18n';
import type {
  Address,
  MaskedBankAccount,
  Profile,
  RequestSummary,
} from '../../services/api/generated';

const BANK_CHANGE_SERVICE_CODE = 'change_bank_account';

interface RowText {
  title: string;
  description: string;
  /** Replaces `title` for screen readers. */
  spokenTitle?: string;
}

function describeAddress(address: Address | null): RowText {
  if (!address) {
    return {
      title: t('profile.address.label'),
      description: t('profile.contact.missing'),
    };
  }
  const { street, number, complement, city, state } = address;
  return {
    title: [street, number ?? t('profile.address.noNumber'), complement].filter(Boolean).join(', '),
    description: t('profile.contact.cityAndState', { city, state }),
  };
}

function describePhone(phone: string | null): RowText {
  const label = t('profile.phone.label');
  return phone
    ? { title: formatPhone(phone), description: label }
    : { title: label, description: t('profile.contact.missing') };
}

function describeBankAccount(account: MaskedBankAccount | null): RowText {
  if (!account) {
    return {
      title: t('profile.bank.label'),
      description: t('profile.bank.missing'),
    };
  }
  const kind = t(`profile.bank.kinds.${account.accountKind}`);
  const suffix = account.accountSuffix;
  return {
    title: t('profile.bank.masked', { kind, suffix }),
    spokenTitle: t('profile.bank.spoken', { kind, suffix }),
    description: t('profile.bank.description', { bankCode: account.bankCode }),
  };
}

interface ContactCardProps {
  profile: Profile;
  openRequests: RequestSummary[];
}

export function ContactCard({ profile, openRequests }: ContactCardProps) {
  const navigation = useNavigation();
  const bankChanges = openRequests.filter(
    ({ serviceCode }) => serviceCode === BANK_CHANGE_SERVICE_CODE,
  );

  return (
    <Card title={t('profile.contact.title')}>
      <DividedList>
        <EditableRow
          icon="home"
          action={t('profile.address.edit')}
          text={describeAddress(profile.address)}
          onPress={() => navigation.navigate('ProfileAddress')}
        />
        <EditableRow
          icon="call"
          action={t('profile.phone.edit')}
          text={describePhone(profile.phone)}
          onPress={() => navigation.navigate('ProfilePhone')}
        />
        <EditableRow
          icon="mail"
          action={t('profile.email.edit')}
          text={{ title: profile.email, description: t('profile.email.label') }}
          onPress={() => navigation.navigate('ProfileEmail')}
        />
        <EditableRow
          icon="account-balance"
          action={t('profile.bank.edit')}
          text={describeBankAccount(profile.bankAccount)}
          onPress={() =>
            navigation.navigate('RequestForm', { serviceCode: BANK_CHANGE_SERVICE_CODE })
          }
        />
      </DividedList>
      {bankChanges.map(({ id, protocol }) => (
        <Notice
          key={id}
          tone="warning"
          icon="hourglass-top"
          title={t('profile.bank.pendingTitle')}
          message={t('profile.bank.pendingMessage', { protocol: formatProtocol(protocol) })}
          onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
        />
      ))}
    </Card>
  );
}

interface EditableRowProps {
  icon: IconName;
  action: string;
  text: RowText;
  onPress: () => void;
}

function EditableRow({ icon, action, text, onPress }: EditableRowProps) {
  const { title, description, spokenTitle = title } = text;
  return (
    <ListRow
      icon={icon}
      title={title}
      description={description}
      trailing={<Icon name="edit" />}
      accessibilityLabel={`${action}. ${spokenTitle}, ${description}`}
      onPress={onPress}
    />
  );
}
