import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { formatProtocol, spellDigits } from '../../domain/text';

interface RequestRowProps {
  serviceName: string;
  protocol: string;
  onPress: () => void;
}

/** Names a request on a screen of another feature. */
export function RequestRow({ serviceName, protocol, onPress }: RequestRowProps) {
  const { t } = useTranslation();
  const spokenProtocol = t('common.protocol.label', { number: spellDigits(protocol) });
  return (
    <ListRow
      icon="assignment"
      title={serviceName}
      description={t('common.protocol.label', { number: formatProtocol(protocol) })}
      accessibilityLabel={`${serviceName}. ${spokenProtocol}`}
      onPress={onPress}
    />
  );
}
