import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AccessParams } from '../screens/access/routes';
import type { AssessmentsParams } from '../screens/assessments/routes';
import type { BranchesParams } from '../screens/branches/routes';
import type { DeclarationsParams } from '../screens/declarations/routes';
import type { HelpParams } from '../screens/help/routes';
import type { InboxParams } from '../screens/inbox/routes';
import type { OmbudsmanParams } from '../screens/ombudsman/routes';
import type { ProfileParams } from '../screens/profile/routes';
import type { RequestsParams } from '../screens/requests/routes';
import type { RetirementParams } from '../screens/retirement/routes';
import type { SecurityParams } from '../screens/security/routes';
import type { StatementsParams } from '../screens/statements/routes';

export type TabParams = { Home: undefined; Services: undefined; MyRequests: undefined };

export type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };

export type RootParams = { Main: NavigatorScreenParams<DrawerParams> | undefined } & AccessParams &
  AssessmentsParams &
  BranchesParams &
  DeclarationsParams &
  HelpParams &
  InboxParams &
  OmbudsmanParams &
  ProfileParams &
  RequestsParams &
  RetirementParams &
  SecurityParams &
  StatementsParams;

export type RouteProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation.
    interface RootParamList extends RootParams {}
  }
}
