import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'requests',
  'identity',
  'accounts',
  'password_reset',
  'profile',
  'devices',
  'catalogue',
  'uploads',
  'retirement',
  'benefits',
  'statements',
  'declarations',
  'branches',
  'appointments',
  'ombudsman',
  'notifications',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
        query: (queryArg) => ({
          url: `/requests`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['requests'],
      }),
      createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests`,
          method: 'POST',
          body: queryArg.requestSubmission,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['requests'],
      }),
      listOpenRequests: build.query<ListOpenRequestsApiResponse, ListOpenRequestsApiArg>({
        query: () => ({ url: `/requests/open` }),
        providesTags: ['requests'],
      }),
      getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}`,
        }),
        providesTags: ['requests'],
      }),
      cancelRequest: build.mutation<CancelRequestApiResponse, CancelRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['requests'],
      }),
      addAttachments: build.mutation<AddAttachmentsApiResponse, AddAttachmentsApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/attachments`,
          method: 'POST',
          body: queryArg.documentSubmission,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['requests'],
      }),
      checkIdentity: build.mutation<CheckIdentityApiResponse, CheckIdentityApiArg>({
        query: (queryArg) => ({
          url: `/identity/check`,
          method: 'POST',
          body: queryArg.identityCheckInput,
        }),
        invalidatesTags: ['identity'],
      }),
      submitIdentityAnswers: build.mutation<
        SubmitIdentityAnswersApiResponse,
        SubmitIdentityAnswersApiArg
      >({
        query: (queryArg) => ({
          url: `/identity/answers`,
          method: 'POST',
          body: queryArg.identityAnswersInput,
        }),
        invalidatesTags: ['identity'],
      }),
      redeemRegistrationCode: build.mutation<
        RedeemRegistrationCodeApiResponse,
        RedeemRegistrationCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/identity/registration-code`,
          method: 'POST',
          body: queryArg.registrationCodeInput,
        }),
        invalidatesTags: ['identity'],
      }),
      createAccount: build.mutation<CreateAccountApiResponse, CreateAccountApiArg>({
        query: (queryArg) => ({
          url: `/accounts`,
          method: 'POST',
          body: queryArg.accountInput,
        }),
        invalidatesTags: ['accounts'],
      }),
      createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
        query: (queryArg) => ({
          url: `/sessions`,
          method: 'POST',
          body: queryArg.signInInput,
        }),
        invalidatesTags: [],
      }),
      createDeviceSession: build.mutation<
        CreateDeviceSessionApiResponse,
        CreateDeviceSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/sessions/device`,
          method: 'POST',
          body: queryArg.deviceSecretInput,
        }),
        invalidatesTags: [],
      }),
      deleteCurrentSession: build.mutation<
        DeleteCurrentSessionApiResponse,
        DeleteCurrentSessionApiArg
      >({
        query: () => ({ url: `/sessions/current`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      recordSessionActivity: build.mutation<
        RecordSessionActivityApiResponse,
        RecordSessionActivityApiArg
      >({
        query: () => ({ url: `/sessions/current/activity`, method: 'POST' }),
        invalidatesTags: [],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['password_reset'],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/password-reset/confirmation`,
          method: 'POST',
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ['password_reset'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ['profile', 'requests'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({
          url: `/profile`,
          method: 'PATCH',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['profile'],
      }),
      requestEmailChange: build.mutation<RequestEmailChangeApiResponse, RequestEmailChangeApiArg>({
        query: (queryArg) => ({
          url: `/profile/email-change`,
          method: 'POST',
          body: queryArg.emailChangeInput,
        }),
        invalidatesTags: ['profile'],
      }),
      confirmEmailChange: build.mutation<ConfirmEmailChangeApiResponse, ConfirmEmailChangeApiArg>({
        query: (queryArg) => ({
          url: `/profile/email-change/confirmation`,
          method: 'POST',
          body: queryArg.emailChangeConfirmation,
        }),
        invalidatesTags: ['profile'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/account/password`,
          method: 'PUT',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['devices'],
      }),
      exportAccount: build.mutation<ExportAccountApiResponse, ExportAccountApiArg>({
        query: (queryArg) => ({
          url: `/account/export`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: [],
      }),
      closeAccount: build.mutation<CloseAccountApiResponse, CloseAccountApiArg>({
        query: (queryArg) => ({
          url: `/account/closure`,
          method: 'POST',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: [],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/devices` }),
        providesTags: ['devices'],
      }),
      issueDeviceCredential: build.mutation<
        IssueDeviceCredentialApiResponse,
        IssueDeviceCredentialApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/current/credential`,
          method: 'PUT',
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: ['devices'],
      }),
      revokeDeviceCredential: build.mutation<
        RevokeDeviceCredentialApiResponse,
        RevokeDeviceCredentialApiArg
      >({
        query: () => ({ url: `/devices/current/credential`, method: 'DELETE' }),
        invalidatesTags: ['devices'],
      }),
      linkDeviceCredential: build.mutation<
        LinkDeviceCredentialApiResponse,
        LinkDeviceCredentialApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/current/credential/link`,
          method: 'POST',
          body: queryArg.deviceSecretInput,
        }),
        invalidatesTags: ['devices'],
      }),
      signOutDevice: build.mutation<SignOutDeviceApiResponse, SignOutDeviceApiArg>({
        query: (queryArg) => ({
          url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['devices'],
      }),
      listServiceTypes: build.query<ListServiceTypesApiResponse, ListServiceTypesApiArg>({
        query: () => ({ url: `/service-types` }),
        providesTags: ['catalogue'],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
        query: (queryArg) => ({
          url: `/uploads`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['uploads'],
      }),
      getUpload: build.query<GetUploadApiResponse, GetUploadApiArg>({
        query: (queryArg) => ({
          url: `/uploads/${encodeURIComponent(String(queryArg.uploadId))}`,
        }),
        providesTags: ['uploads'],
      }),
      listContributionPeriods: build.query<
        ListContributionPeriodsApiResponse,
        ListContributionPeriodsApiArg
      >({
        query: () => ({ url: `/contribution-periods` }),
        providesTags: ['retirement'],
      }),
      listRetirementRules: build.query<ListRetirementRulesApiResponse, ListRetirementRulesApiArg>({
        query: () => ({ url: `/retirement-rules` }),
        providesTags: ['retirement'],
      }),
      listBenefits: build.query<ListBenefitsApiResponse, ListBenefitsApiArg>({
        query: () => ({ url: `/benefits` }),
        providesTags: ['benefits'],
      }),
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: (queryArg) => ({
          url: `/statements`,
          params: {
            type: queryArg['type'],
            benefitId: queryArg.benefitId,
            first: queryArg.first,
            last: queryArg.last,
          },
        }),
        providesTags: ['statements'],
      }),
      listLatestPayments: build.query<ListLatestPaymentsApiResponse, ListLatestPaymentsApiArg>({
        query: () => ({ url: `/statements/latest-payments` }),
        providesTags: ['statements'],
      }),
      listDeclarations: build.query<ListDeclarationsApiResponse, ListDeclarationsApiArg>({
        query: (queryArg) => ({
          url: `/declarations`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['declarations'],
      }),
      createDeclaration: build.mutation<CreateDeclarationApiResponse, CreateDeclarationApiArg>({
        query: (queryArg) => ({
          url: `/declarations`,
          method: 'POST',
          body: queryArg.declarationInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['declarations'],
      }),
      listBranches: build.query<ListBranchesApiResponse, ListBranchesApiArg>({
        query: () => ({ url: `/branches` }),
        providesTags: ['branches'],
      }),
      listMunicipalities: build.query<ListMunicipalitiesApiResponse, ListMunicipalitiesApiArg>({
        query: (queryArg) => ({
          url: `/municipalities`,
          params: {
            state: queryArg.state,
          },
        }),
        providesTags: ['branches'],
      }),
      listAppointments: build.query<ListAppointmentsApiResponse, ListAppointmentsApiArg>({
        query: () => ({ url: `/appointments` }),
        providesTags: ['appointments'],
      }),
      bookAppointment: build.mutation<BookAppointmentApiResponse, BookAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments`,
          method: 'POST',
          body: queryArg.appointmentBooking,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['appointments', 'requests'],
      }),
      listBranchAvailability: build.query<
        ListBranchAvailabilityApiResponse,
        ListBranchAvailabilityApiArg
      >({
        query: () => ({ url: `/slots/availability` }),
        providesTags: ['appointments'],
      }),
      listFreeDates: build.query<ListFreeDatesApiResponse, ListFreeDatesApiArg>({
        query: (queryArg) => ({
          url: `/slots/dates`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ['appointments'],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({
          url: `/slots`,
          params: {
            branchId: queryArg.branchId,
            localDate: queryArg.localDate,
          },
        }),
        providesTags: ['appointments'],
      }),
      rescheduleAppointment: build.mutation<
        RescheduleAppointmentApiResponse,
        RescheduleAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/reschedule`,
          method: 'POST',
          body: queryArg.slotChoice,
        }),
        invalidatesTags: ['appointments', 'requests'],
      }),
      cancelAppointment: build.mutation<CancelAppointmentApiResponse, CancelAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['appointments', 'requests'],
      }),
      listOmbudsmanMessages: build.query<
        ListOmbudsmanMessagesApiResponse,
        ListOmbudsmanMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/ombudsman`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['ombudsman'],
      }),
      createOmbudsmanMessage: build.mutation<
        CreateOmbudsmanMessageApiResponse,
        CreateOmbudsmanMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/ombudsman`,
          method: 'POST',
          body: queryArg.ombudsmanMessageInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['ombudsman'],
      }),
      getOmbudsmanMessage: build.query<GetOmbudsmanMessageApiResponse, GetOmbudsmanMessageApiArg>({
        query: (queryArg) => ({
          url: `/ombudsman/${encodeURIComponent(String(queryArg.messageId))}`,
        }),
        providesTags: ['ombudsman'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      markNotificationsReadThrough: build.mutation<
        MarkNotificationsReadThroughApiResponse,
        MarkNotificationsReadThroughApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read-through`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      requireLiveUpgrade: build.query<RequireLiveUpgradeApiResponse, RequireLiveUpgradeApiArg>({
        query: () => ({ url: `/live` }),
        providesTags: ['notifications'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListRequestsApiResponse = /** status 200 Successful Response */ RequestPage;
export type ListRequestsApiArg = {
  status?: RequestStatus | null;
  /** `nextCursor` of the last page */
  cursor?: string | null;
};
export type CreateRequestApiResponse = /** status 201 Successful Response */ RequestDetail;
export type CreateRequestApiArg = {
  'Idempotency-Key': string;
  requestSubmission: RequestSubmission;
};
export type ListOpenRequestsApiResponse = /** status 200 Successful Response */ RequestSummary[];
export type ListOpenRequestsApiArg = void;
export type GetRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type GetRequestApiArg = {
  requestId: string;
};
export type CancelRequestApiResponse = /** status 200 Successful Response */ RequestDetail;
export type CancelRequestApiArg = {
  requestId: string;
};
export type AddAttachmentsApiResponse = /** status 201 Successful Response */ RequestDetail;
export type AddAttachmentsApiArg = {
  requestId: string;
  'Idempotency-Key': string;
  documentSubmission: DocumentSubmission;
};
export type CheckIdentityApiResponse = /** status 200 Successful Response */ QuestionSet;
export type CheckIdentityApiArg = {
  identityCheckInput: IdentityCheckInput;
};
export type SubmitIdentityAnswersApiResponse =
  /** status 200 Successful Response */ RegistrationGrant;
export type SubmitIdentityAnswersApiArg = {
  identityAnswersInput: IdentityAnswersInput;
};
export type RedeemRegistrationCodeApiResponse =
  /** status 200 Successful Response */ RegistrationGrant;
export type RedeemRegistrationCodeApiArg = {
  registrationCodeInput: RegistrationCodeInput;
};
export type CreateAccountApiResponse = /** status 201 Successful Response */ SessionGrant;
export type CreateAccountApiArg = {
  accountInput: AccountInput;
};
export type CreateSessionApiResponse = /** status 201 Successful Response */ SessionGrant;
export type CreateSessionApiArg = {
  signInInput: SignInInput;
};
export type CreateDeviceSessionApiResponse = /** status 201 Successful Response */ SessionGrant;
export type CreateDeviceSessionApiArg = {
  deviceSecretInput: DeviceSecretInput;
};
export type DeleteCurrentSessionApiResponse = unknown;
export type DeleteCurrentSessionApiArg = void;
export type RecordSessionActivityApiResponse = unknown;
export type RecordSessionActivityApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ConfirmPasswordResetApiResponse = unknown;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type RequestEmailChangeApiResponse = unknown;
export type RequestEmailChangeApiArg = {
  emailChangeInput: EmailChangeInput;
};
export type ConfirmEmailChangeApiResponse = /** status 200 Successful Response */ Profile;
export type ConfirmEmailChangeApiArg = {
  emailChangeConfirmation: EmailChangeConfirmation;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ExportAccountApiResponse = /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type CloseAccountApiResponse = unknown;
export type CloseAccountApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type ListDevicesApiResponse = /** status 200 Successful Response */ Device[];
export type ListDevicesApiArg = void;
export type IssueDeviceCredentialApiResponse =
  /** status 200 Successful Response */ DeviceCredentialGrant;
export type IssueDeviceCredentialApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type RevokeDeviceCredentialApiResponse = unknown;
export type RevokeDeviceCredentialApiArg = void;
export type LinkDeviceCredentialApiResponse = unknown;
export type LinkDeviceCredentialApiArg = {
  deviceSecretInput: DeviceSecretInput;
};
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  deviceId: string;
};
export type ListServiceTypesApiResponse = /** status 200 Successful Response */ ServiceTypeView[];
export type ListServiceTypesApiArg = void;
export type CreateUploadApiResponse = /** status 201 Successful Response */ UploadReceipt;
export type CreateUploadApiArg = {
  'Idempotency-Key': string;
  body: {
    file: Blob;
  };
};
export type GetUploadApiResponse = /** status 200 Successful Response */ Blob;
export type GetUploadApiArg = {
  uploadId: string;
};
export type ListContributionPeriodsApiResponse =
  /** status 200 Successful Response */ ContributionPeriodView[];
export type ListContributionPeriodsApiArg = void;
export type ListRetirementRulesApiResponse =
  /** status 200 Successful Response */ RetirementRuleView[];
export type ListRetirementRulesApiArg = void;
export type ListBenefitsApiResponse = /** status 200 Successful Response */ BenefitRecord[];
export type ListBenefitsApiArg = void;
export type GetStatementApiResponse = /** status 200 Successful Response */ Statement;
export type GetStatementApiArg = {
  type: StatementType;
  /** Default: every benefit */
  benefitId?: string | null;
  /** YYYY for income tax, else YYYY-MM */
  first?: string | null;
  /** Default: the newest on record */
  last?: string | null;
};
export type ListLatestPaymentsApiResponse = /** status 200 Successful Response */ LatestPayment[];
export type ListLatestPaymentsApiArg = void;
export type ListDeclarationsApiResponse = /** status 200 Successful Response */ DeclarationPage;
export type ListDeclarationsApiArg = {
  /** `nextCursor` of the last page */
  cursor?: string | null;
};
export type CreateDeclarationApiResponse = /** status 201 Successful Response */ DeclarationRecord;
export type CreateDeclarationApiArg = {
  'Idempotency-Key': string;
  declarationInput: DeclarationInput;
};
export type ListBranchesApiResponse = /** status 200 Successful Response */ BranchView[];
export type ListBranchesApiArg = void;
export type ListMunicipalitiesApiResponse =
  /** status 200 Successful Response */ MunicipalityView[];
export type ListMunicipalitiesApiArg = {
  state: StateCode;
};
export type ListAppointmentsApiResponse = /** status 200 Successful Response */ AppointmentView[];
export type ListAppointmentsApiArg = void;
export type BookAppointmentApiResponse = /** status 201 Successful Response */ AppointmentView;
export type BookAppointmentApiArg = {
  'Idempotency-Key': string;
  appointmentBooking: AppointmentBooking;
};
export type ListBranchAvailabilityApiResponse =
  /** status 200 Successful Response */ BranchAvailability[];
export type ListBranchAvailabilityApiArg = void;
export type ListFreeDatesApiResponse = /** status 200 Successful Response */ string[];
export type ListFreeDatesApiArg = {
  branchId: string;
};
export type ListSlotsApiResponse = /** status 200 Successful Response */ SlotView[];
export type ListSlotsApiArg = {
  branchId: string;
  localDate?: string | null;
};
export type RescheduleAppointmentApiResponse =
  /** status 200 Successful Response */ AppointmentView;
export type RescheduleAppointmentApiArg = {
  appointmentId: string;
  slotChoice: SlotChoice;
};
export type CancelAppointmentApiResponse = /** status 200 Successful Response */ AppointmentView;
export type CancelAppointmentApiArg = {
  appointmentId: string;
};
export type ListOmbudsmanMessagesApiResponse = /** status 200 Successful Response */ OmbudsmanPage;
export type ListOmbudsmanMessagesApiArg = {
  /** `nextCursor` of the last page */
  cursor?: string | null;
};
export type CreateOmbudsmanMessageApiResponse =
  /** status 201 Successful Response */ OmbudsmanDetail;
export type CreateOmbudsmanMessageApiArg = {
  'Idempotency-Key': string;
  ombudsmanMessageInput: OmbudsmanMessageInput;
};
export type GetOmbudsmanMessageApiResponse = /** status 200 Successful Response */ OmbudsmanDetail;
export type GetOmbudsmanMessageApiArg = {
  messageId: string;
};
export type ListNotificationsApiResponse = /** status 200 Successful Response */ InboxPage;
export type ListNotificationsApiArg = {
  /** `nextCursor` of the last page */
  cursor?: string | null;
};
export type CountUnreadNotificationsApiResponse = /** status 200 Successful Response */ UnreadCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type MarkNotificationsReadThroughApiResponse = unknown;
export type MarkNotificationsReadThroughApiArg = {
  notificationId: string;
};
export type RequireLiveUpgradeApiResponse = unknown;
export type RequireLiveUpgradeApiArg = void;
export type ServiceCategory =
  'benefits' | 'retirement' | 'statements' | 'medical_assessment' | 'registration' | 'other';
export type RequestStatus =
  | 'submitted'
  | 'in_analysis'
  | 'pending_requirement'
  | 'assessment_scheduled'
  | 'approved'
  | 'denied'
  | 'cancelled';
export type RequestSummary = {
  id: string;
  protocol: string;
  serviceCode: string;
  serviceName: string;
  serviceCategory: ServiceCategory;
  requiresAssessment: boolean;
  status: RequestStatus;
  requirementDueDate: string | null;
  createdAt: string;
  updatedAt: string;
};
export type RequestPage = {
  items: RequestSummary[];
  nextCursor: string | null;
};
export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'not_allowed'
  | 'too_short'
  | 'too_long'
  | 'invalid_cpf'
  | 'invalid_email'
  | 'invalid_phone'
  | 'invalid_date'
  | 'future_date'
  | 'end_before_start'
  | 'weak_password';
export type FieldError = {
  field: string;
  code: FieldErrorCode;
  message: string;
};
export type Problem = {
  status: number;
  code:
    | 'account_exists'
    | 'appointment_not_booked'
    | 'appointment_not_started'
    | 'assessment_already_attended'
    | 'assessment_already_booked'
    | 'assessment_not_required'
    | 'branch_without_assessments'
    | 'change_deadline_passed'
    | 'contact_phone_missing'
    | 'email_in_use'
    | 'identity_mismatch'
    | 'illegal_transition'
    | 'incomplete_bank_details'
    | 'insufficient_record'
    | 'internal_error'
    | 'invalid_device_credential'
    | 'invalid_email_code'
    | 'invalid_fields'
    | 'invalid_photo'
    | 'invalid_registration_code'
    | 'invalid_reset_code'
    | 'malformed_request'
    | 'method_not_allowed'
    | 'not_found'
    | 'operator_name_taken'
    | 'payload_too_large'
    | 'period_outside_benefit'
    | 'period_review_outdated'
    | 'questions_expired'
    | 'registration_expired'
    | 'registration_locked'
    | 'request_closed'
    | 'request_not_denied'
    | 'retirement_already_requested'
    | 'service_not_offered'
    | 'service_unavailable'
    | 'slot_unavailable'
    | 'throttled'
    | 'too_many_photos'
    | 'too_many_pixels'
    | 'unauthenticated'
    | 'upgrade_required'
    | 'upload_unavailable'
    | 'wrong_answers'
    | 'wrong_credentials'
    | 'wrong_password';
  title: string;
  detail: string;
  fieldErrors?: FieldError[] | null;
  attemptsLeft?: number | null;
  unlockAt?: string | null;
  conflictingId?: string | null;
};
export type ContactPreference = 'app' | 'email' | 'phone';
export type RequirementView = {
  message: string | null;
  dueDate: string;
};
export type DenialView = {
  reason: string | null;
  appealDueDate: string;
  /** The latest appeal that is not cancelled */
  appealRequestId: string | null;
};
export type EventKind =
  | 'status_changed'
  | 'message_added'
  | 'documents_sent'
  | 'deadline_extended'
  | 'assessment_rescheduled';
export type EventAuthor = 'user' | 'operator' | 'system';
export type RequestEventView = {
  id: string;
  kind: EventKind;
  status: RequestStatus;
  message: string | null;
  author: EventAuthor;
  at: string;
};
export type TextFormat =
  | 'plain'
  | 'multiline'
  | 'cpf'
  | 'money'
  | 'integer'
  | 'month'
  | 'benefit_number'
  | 'bank_code'
  | 'bank_branch'
  | 'bank_account';
export type AnswerView = {
  key: string;
  label: string;
  format: TextFormat | ('date' | 'choice');
  choiceLabel: string | null;
  /** The canonical form, such as `2026-12-18` or `1234.50` */
  value: string;
};
export type RequestPhotoView = {
  uploadId: string;
  /** Null for a photo sent after the form */
  fieldKey: string | null;
  label: string | null;
  sentAt: string;
  /** Always null for the request's owner */
  replacedAt: string | null;
};
export type ReviewedPeriodView = {
  employerName: string;
  startDate: string;
  endDate: string | null;
  periodId: string;
  confirmed: boolean;
  reason: string | null;
};
export type MissingPeriodView = {
  employerName: string;
  startDate: string;
  endDate: string | null;
};
export type PeriodReviewView = {
  periods: ReviewedPeriodView[];
  missingPeriods: MissingPeriodView[];
};
export type RequestDetail = {
  id: string;
  protocol: string;
  serviceCode: string;
  serviceName: string;
  serviceCategory: ServiceCategory;
  requiresAssessment: boolean;
  status: RequestStatus;
  requirementDueDate: string | null;
  createdAt: string;
  updatedAt: string;
  serviceTypeId: string;
  contactPreference: ContactPreference;
  requirement: RequirementView | null;
  denial: DenialView | null;
  /** Oldest first */
  events: RequestEventView[];
  answers: AnswerView[];
  attachments: RequestPhotoView[];
  periodReview: PeriodReviewView | null;
  appealedRequest: RequestSummary | null;
};
export type PeriodVerdict = {
  periodId: string;
  confirmed: boolean;
  /** Required unless `confirmed` */
  reason?: string | null;
};
export type MissingPeriodReport = {
  employerName: string;
  startDate: string;
  endDate?: string | null;
};
export type PeriodReviewSubmission = {
  /** One for each of the caller's periods */
  periods: PeriodVerdict[];
  missingPeriods?: MissingPeriodReport[];
};
export type RequestSubmission = {
  serviceTypeId: string;
  /** By field key. Blank means unanswered */
  answers?: {
    [key: string]: string;
  };
  /** Upload ids by field key, 5 in all */
  photos?: {
    [key: string]: string[];
  };
  contactPreference?: ContactPreference;
  appealedRequestId?: string | null;
  periodReview?: PeriodReviewSubmission | null;
  password?: string | null;
};
export type DocumentSubmission = {
  uploadIds: string[];
  /** Current photos to replace, when answering a requirement */
  replacedUploadIds?: string[];
  note?: string | null;
};
export type Question = {
  id: string;
  text: string;
  options: string[];
};
export type QuestionSet = {
  id: string;
  questions: Question[];
  expiresAt: string;
  attemptsLeft: number;
};
export type StateCode =
  | 'AC'
  | 'AL'
  | 'AM'
  | 'AP'
  | 'BA'
  | 'CE'
  | 'DF'
  | 'ES'
  | 'GO'
  | 'MA'
  | 'MG'
  | 'MS'
  | 'MT'
  | 'PA'
  | 'PB'
  | 'PE'
  | 'PI'
  | 'PR'
  | 'RJ'
  | 'RN'
  | 'RO'
  | 'RR'
  | 'RS'
  | 'SC'
  | 'SE'
  | 'SP'
  | 'TO';
export type IdentityCheckInput = {
  cpf: string;
  fullName: string;
  birthDate: string;
  motherName: string;
  birthState: StateCode;
};
export type RegistrationGrant = {
  registrationToken: string;
  expiresAt: string;
  /** The account exists, and its login will be replaced */
  isRecovery: boolean;
};
export type IdentityAnswersInput = {
  questionSetId: string;
  /** The index of the chosen option for each question, in the set's order */
  optionIndexes: number[];
};
export type RegistrationCodeInput = {
  cpf: string;
  code: string;
};
export type SessionGrant = {
  token: string;
  userId: string;
};
export type AccountInput = {
  registrationToken: string;
  email: string;
  password: string;
  acceptsTerms: true;
  deviceName: string;
};
export type SignInInput = {
  identifier: string;
  password: string;
  deviceName: string;
};
export type DeviceSecretInput = {
  secret: string;
};
export type PasswordResetInput = {
  identifier: string;
};
export type PasswordResetConfirmation = {
  identifier: string;
  code: string;
  newPassword: string;
};
export type Sex = 'female' | 'male';
export type Address = {
  cep: string;
  street: string;
  number: string | null;
  complement: string | null;
  district: string;
  city: string;
  state: StateCode;
};
export type BankAccountKind = 'checking' | 'savings';
export type MaskedBankAccount = {
  bankCode: string;
  accountKind: BankAccountKind;
  /** The last two digits and the check digit: `21-4` */
  accountSuffix: string;
};
export type Profile = {
  id: string;
  cpf: string;
  fullName: string;
  socialName: string | null;
  displayName: string;
  sex: Sex;
  birthDate: string;
  motherName: string | null;
  birthState: StateCode | null;
  email: string;
  phone: string | null;
  address: Address | null;
  bankAccount: MaskedBankAccount | null;
  verifiedAt: string;
  createdAt: string;
};
export type AddressInput = {
  cep: string;
  street: string;
  number?: string | null;
  complement?: string | null;
  district: string;
  city: string;
  state: StateCode;
};
export type ProfileUpdate = {
  phone?: string | null;
  address?: AddressInput | null;
};
export type EmailChangeInput = {
  email: string;
  password: string;
};
export type EmailChangeConfirmation = {
  email: string;
  code: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type AccountExport = {
  exportedAt: string;
  tables: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
};
export type PasswordConfirmation = {
  password: string;
};
export type Device = {
  id: string;
  name: string;
  isCurrent: boolean;
  hasBiometrics: boolean;
  lastActiveAt: string;
};
export type DeviceCredentialGrant = {
  secret: string;
};
export type ServiceScreen =
  | 'payments_statement'
  | 'income_tax_statement'
  | 'contribution_statement'
  | 'loans_statement'
  | 'declaration'
  | 'assessment_booking';
export type ChoiceOption = {
  value: string;
  label: string;
};
export type ChoiceFormField = {
  key: string;
  label: string;
  hint: string | null;
  required: boolean;
  type: 'choice';
  options: ChoiceOption[];
};
export type DateFormField = {
  key: string;
  label: string;
  hint: string | null;
  required: boolean;
  type: 'date';
  /** Refuses a date after today in Brasília */
  pastOnly: boolean;
  /** An earlier date field's key */
  notBefore: string | null;
};
export type PhotoFormField = {
  key: string;
  label: string;
  hint: string | null;
  required: boolean;
  type: 'photo';
};
export type TextFormField = {
  key: string;
  label: string;
  hint: string | null;
  required: boolean;
  type: 'text';
  format: TextFormat;
  minLength: number;
  maxLength: number;
  minValue: number;
  maxValue: number;
  /** What the canonical form matches. The server sets it by `format` */
  pattern: string | null;
};
export type ServiceTypeView = {
  id: string;
  code: string;
  name: string;
  category: ServiceCategory;
  description: string;
  neededItems: string[];
  searchTerms: string[];
  /** A Material Icons name */
  icon: string;
  position: number;
  estimatedMinutes: number;
  screen: ServiceScreen | null;
  formTitle: string | null;
  formFields: (
    | ({
        type: 'choice';
      } & ChoiceFormField)
    | ({
        type: 'date';
      } & DateFormField)
    | ({
        type: 'photo';
      } & PhotoFormField)
    | ({
        type: 'text';
      } & TextFormField)
  )[];
  requiresAssessment: boolean;
  requiresPeriodReview: boolean;
  requiresAppealedRequest: boolean;
  requiresPassword: boolean;
  active: boolean;
};
export type UploadReceipt = {
  id: string;
  /** The last moment at which a request may name `id` */
  expiresAt: string;
};
export type ContributionCategory = 'employee' | 'self-employed' | 'optional' | 'domestic';
export type ContributionPeriodView = {
  id: string;
  employerName: string;
  startDate: string;
  /** Null while the period is open */
  endDate: string | null;
  category: ContributionCategory;
  monthlyBase: string;
  /** One that starts with `P` is pending */
  indicator: string | null;
};
export type RetirementRuleView = {
  id: string;
  code: string;
  name: string;
  sex: Sex;
  effectiveFrom: string;
  minAge: number;
  minAgeMonths: number;
  minContributionYears: number;
  minPoints: number | null;
  tollPercent: number | null;
  minYearsAtCutoff: number | null;
  cutoffDate: string | null;
  countsReducedRate: boolean;
};
export type BenefitRecord = {
  id: string;
  number: string;
  kind: string;
  startDate: string;
  endDate: string | null;
  monthlyAmount: string;
  active: boolean;
  isRetirement: boolean;
};
export type ReferenceRange = {
  first: string;
  last: string;
};
export type StatementType = 'income_tax' | 'benefit_payment' | 'contribution' | 'payroll_loan';
export type ContributionMeta = {
  kind: 'contribution';
  startDate: string;
  endDate: string | null;
  category: ContributionCategory;
  indicator: string | null;
};
export type CreditMeta = {
  kind: 'credit';
  code: string;
};
export type DeductionMeta = {
  kind: 'deduction';
  code: string;
  creditor: string;
  contract: string | null;
  /** It was absent the month before */
  isNew: boolean;
};
export type IncomeTaxGroup = 'taxable' | 'withheld' | 'exempt' | 'thirteenth';
export type IncomeTaxMeta = {
  kind: 'income_tax';
  group: IncomeTaxGroup;
};
export type PayrollLoanMeta = {
  kind: 'payroll_loan';
  bank: string;
  contract: string;
  principal: string;
  paidInstalmentCount: number;
  instalmentCount: number;
  monthlyRatePercent: string;
};
export type StatementEntry = {
  id: string;
  benefitId: string | null;
  type: StatementType;
  reference: string;
  description: string;
  /** Never negative: `meta.kind` tells a deduction from a credit */
  amount: string;
  meta:
    | ({
        kind: 'contribution';
      } & ContributionMeta)
    | ({
        kind: 'credit';
      } & CreditMeta)
    | ({
        kind: 'deduction';
      } & DeductionMeta)
    | ({
        kind: 'income_tax';
      } & IncomeTaxMeta)
    | ({
        kind: 'payroll_loan';
      } & PayrollLoanMeta);
};
export type LoanMargin = {
  percent: string;
  amount: string;
};
export type Statement = {
  /** What `entries` covers */
  range: ReferenceRange | null;
  /** The oldest and newest on record */
  availableRange: ReferenceRange | null;
  entries: StatementEntry[];
  loanMargin: LoanMargin | null;
};
export type LatestPayment = {
  benefitId: string;
  benefitKind: string;
  reference: string;
  netAmount: string;
  newDeductionCount: number;
};
export type DeclarationRecord = {
  id: string;
  benefitId: string;
  periodFrom: string;
  periodTo: string;
  issuedAt: string;
  verificationCode: string;
  /** The public page where the code is typed */
  verificationUrl: string;
  /** A PNG data URI that opens that page with the code */
  qrCode: string;
  holderName: string;
  holderSocialName: string | null;
  holderCpf: string;
  benefitNumber: string;
  benefitKind: string;
  benefitStartDate: string;
  benefitEndDate: string | null;
  benefitActive: boolean;
  monthlyAmount: string;
};
export type DeclarationPage = {
  items: DeclarationRecord[];
  nextCursor: string | null;
};
export type DeclarationInput = {
  benefitId: string;
  periodFrom: string;
  periodTo: string;
};
export type BranchView = {
  id: string;
  name: string;
  state: StateCode;
  city: string;
  address: string;
  lat: number;
  lng: number;
  hours: string;
  offersAssessment: boolean;
};
export type MunicipalityView = {
  ibgeCode: string;
  name: string;
  lat: number;
  lng: number;
};
export type AppointmentStatus = 'booked' | 'cancelled' | 'attended' | 'missed';
export type AppointmentView = {
  start: string;
  /** The date of `start` at the branch */
  localDate: string;
  /** The time of `start` at the branch, as HH:MM:SS */
  localTime: string;
  id: string;
  requestId: string;
  protocol: string;
  serviceName: string;
  slotId: string;
  status: AppointmentStatus;
  branch: BranchView;
  /** The user's last instant to reschedule or cancel */
  changeDeadline: string;
  /** Who last rescheduled or cancelled it */
  changedBy: EventAuthor | null;
  /** The operator's reason for that change */
  changeMessage: string | null;
  createdAt: string;
};
export type AppointmentBooking = {
  slotId: string;
  requestId: string;
};
export type BranchAvailability = {
  branchId: string;
  nextFreeDate: string;
};
export type SlotView = {
  start: string;
  /** The date of `start` at the branch */
  localDate: string;
  /** The time of `start` at the branch, as HH:MM:SS */
  localTime: string;
  id: string;
  branchId: string;
};
export type SlotChoice = {
  slotId: string;
};
export type OmbudsmanKind = 'suggestion' | 'compliment' | 'complaint' | 'request';
export type OmbudsmanStatus = 'received' | 'answered' | 'closed';
export type OmbudsmanSummary = {
  id: string;
  protocol: string;
  kind: OmbudsmanKind;
  subject: string;
  status: OmbudsmanStatus;
  /** The last day for the answer */
  dueDate: string;
  createdAt: string;
};
export type OmbudsmanPage = {
  items: OmbudsmanSummary[];
  nextCursor: string | null;
};
export type OmbudsmanDetail = {
  id: string;
  protocol: string;
  kind: OmbudsmanKind;
  subject: string;
  status: OmbudsmanStatus;
  /** The last day for the answer */
  dueDate: string;
  createdAt: string;
  text: string;
  requestId: string | null;
  requestProtocol: string | null;
  requestServiceName: string | null;
  answer: string | null;
  answeredAt: string | null;
  closedAt: string | null;
};
export type OmbudsmanMessageInput = {
  kind: OmbudsmanKind;
  subject: string;
  text: string;
  /** One of the caller's requests */
  requestId?: string | null;
};
export type NotificationKind =
  | 'status_changed'
  | 'message_added'
  | 'deadline_extended'
  | 'assessment_rescheduled'
  | 'assessment_cancelled'
  | 'assessment_reminder'
  | 'requirement_reminder'
  | 'ombudsman_answered';
export type InboxEntry = {
  id: string;
  kind: NotificationKind;
  /** An ombudsman message for `ombudsman_answered`, otherwise a request */
  subjectId: string;
  protocol: string;
  status: RequestStatus | null;
  createdAt: string;
  readAt: string | null;
};
export type InboxPage = {
  items: InboxEntry[];
  nextCursor: string | null;
};
export type UnreadCount = {
  count: number;
};
export type LiveAuthentication = {
  type: 'authenticate';
  token: string;
};
export type LiveNotification = {
  type: 'notification';
  notification: InboxEntry;
};
export type LiveSignal = {
  type: 'ready' | 'refetch' | 'heartbeat' | 'session_ended';
};
export type LiveProtocol = {
  client: LiveAuthentication;
  server: LiveNotification | LiveSignal;
};
export const {
  useListRequestsQuery,
  useCreateRequestMutation,
  useListOpenRequestsQuery,
  useGetRequestQuery,
  useCancelRequestMutation,
  useAddAttachmentsMutation,
  useCheckIdentityMutation,
  useSubmitIdentityAnswersMutation,
  useRedeemRegistrationCodeMutation,
  useCreateAccountMutation,
  useCreateSessionMutation,
  useCreateDeviceSessionMutation,
  useDeleteCurrentSessionMutation,
  useRecordSessionActivityMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailChangeMutation,
  useChangePasswordMutation,
  useExportAccountMutation,
  useCloseAccountMutation,
  useListDevicesQuery,
  useIssueDeviceCredentialMutation,
  useRevokeDeviceCredentialMutation,
  useLinkDeviceCredentialMutation,
  useSignOutDeviceMutation,
  useListServiceTypesQuery,
  useCreateUploadMutation,
  useGetUploadQuery,
  useListContributionPeriodsQuery,
  useListRetirementRulesQuery,
  useListBenefitsQuery,
  useGetStatementQuery,
  useListLatestPaymentsQuery,
  useListDeclarationsQuery,
  useCreateDeclarationMutation,
  useListBranchesQuery,
  useListMunicipalitiesQuery,
  useListAppointmentsQuery,
  useBookAppointmentMutation,
  useListBranchAvailabilityQuery,
  useListFreeDatesQuery,
  useListSlotsQuery,
  useRescheduleAppointmentMutation,
  useCancelAppointmentMutation,
  useListOmbudsmanMessagesQuery,
  useCreateOmbudsmanMessageMutation,
  useGetOmbudsmanMessageQuery,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkNotificationsReadThroughMutation,
  useRequireLiveUpgradeQuery,
} = injectedRtkApi;
