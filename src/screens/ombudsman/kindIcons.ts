import type { IconName } from '../../components/Icon';
import type { OmbudsmanKind } from '../../services/api/generated';

export const KIND_ICONS: Record<OmbudsmanKind, IconName> = {
  suggestion: 'lightbulb',
  compliment: 'thumb-up',
  complaint: 'campaign',
  request: 'front-hand',
};
