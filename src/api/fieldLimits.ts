// Generated from server/openapi.json by `npm run api:generate`.

export const fieldLimits = {
  AccountRequest: {
    displayName: {"maxLength":40,"minLength":1},
  },
  AdjustmentRequest: {
    amount: {"maximum":99999999,"minimum":-99999999},
    note: {"maxLength":80,"minLength":1},
  },
  BonusRequest: {
    note: {"maxLength":200,"minLength":1},
    tokens: {"maximum":500,"minimum":1},
  },
  BookingRequest: {
    customerLabel: {"maxLength":40,"minLength":1},
    price: {"maximum":99999999,"minimum":1},
    service: {"maxLength":60,"minLength":1},
  },
  BulkApprovalRequest: {
    completionIds: {"maxItems":100,"minItems":1},
  },
  BusinessCardRequest: {
    name: {"maxLength":40,"minLength":1},
    tagline: {"maxLength":60,"minLength":0},
  },
  BusinessDecisionRequest: {
    note: {"maxLength":200,"minLength":0},
  },
  ChildProfileRequest: {
    birthYear: {"maximum":2200,"minimum":2000},
    name: {"maxLength":30,"minLength":1},
  },
  ChoreRequest: {
    childIds: {"maxItems":12,"minItems":1},
    dayOfMonth: {"maximum":31,"minimum":1},
    title: {"maxLength":60,"minLength":1},
    tokens: {"maximum":500,"minimum":1},
    weekdays: {"maxItems":7},
  },
  DecisionRequest: {
    note: {"maxLength":200,"minLength":0},
  },
  FamilySettingsRequest: {
    autoSavePercent: {"maximum":50,"minimum":0},
    name: {"maxLength":60,"minLength":1},
    paydayWeekday: {"maximum":6,"minimum":0},
    rateAmount: {"maximum":99999999,"minimum":1},
    rateTokenCount: {"maximum":1000,"minimum":1},
    timeZone: {"maxLength":64},
  },
  FamilySetupRequest: {
    children: {"maxItems":12,"minItems":1},
  },
  GiftRequest: {
    amount: {"maximum":99999999,"minimum":1},
    sender: {"maxLength":40,"minLength":1},
  },
  GoalPositionRequest: {
    index: {"minimum":0},
  },
  GoalPurchaseRequest: {
    amount: {"maximum":99999999,"minimum":1},
  },
  GoalRequest: {
    name: {"maxLength":40,"minLength":1},
    target: {"maximum":99999999,"minimum":1},
  },
  InvoiceItemRequest: {
    description: {"maxLength":60,"minLength":1},
    quantity: {"maximum":999,"minimum":1},
    unitPrice: {"maximum":99999999,"minimum":1},
  },
  InvoiceItemsRequest: {
    items: {"maxItems":20,"minItems":1},
  },
  NewChildRequest: {
    birthYear: {"maximum":2200,"minimum":2000},
    name: {"maxLength":30,"minLength":1},
  },
  NewChoreRequest: {
    childIds: {"maxItems":12,"minItems":1},
    dayOfMonth: {"maximum":31,"minimum":1},
    title: {"maxLength":60,"minLength":1},
    tokens: {"maximum":500,"minimum":1},
    weekdays: {"maxItems":7},
  },
  NewGoalRequest: {
    name: {"maxLength":40,"minLength":1},
    target: {"maximum":99999999,"minimum":1},
  },
  NewInvoiceRequest: {
    items: {"maxItems":20,"minItems":1},
  },
  NewMemoryRequest: {
    sealedText: {"maxLength":6000},
    text: {"maxLength":500,"minLength":1},
  },
  PairingClaimRequest: {
    deviceName: {"maxLength":100,"minLength":1},
  },
  PasswordChangeRequest: {
    newPassword: {"maxLength":200,"minLength":10},
    password: {"maxLength":200,"minLength":1},
  },
  PasswordRequest: {
    password: {"maxLength":200,"minLength":1},
  },
  PasswordResetRequest: {
    deviceName: {"maxLength":100,"minLength":1},
    password: {"maxLength":200,"minLength":10},
  },
  PaydayExtrasRequest: {
    allowance: {"maximum":99999999,"minimum":0},
    interestBasisPoints: {"maximum":1000,"minimum":0},
  },
  PurchaseRequest: {
    reference: {"maxLength":1000,"minLength":1},
  },
  PushTokenRequest: {
    token: {"maxLength":1000,"minLength":1},
  },
  RefreshRequest: {
    deviceSecret: {"maxLength":200,"minLength":1},
    refreshToken: {"maxLength":200,"minLength":1},
  },
  ReplaceKeyRequest: {
    password: {"maxLength":200,"minLength":1},
  },
  RunPaydayRequest: {
    lines: {"maxItems":12},
  },
  SealedBatchRequest: {
    records: {"maxItems":40},
  },
  SealedRecord: {
    sealedText: {"maxLength":6000},
  },
  SealedReplyRequest: {
    sealedText: {"maxLength":6000},
  },
  SeenCelebrationsRequest: {
    celebrationIds: {"maxItems":500,"minItems":1},
  },
  SignInRequest: {
    deviceName: {"maxLength":100,"minLength":1},
    password: {"maxLength":200,"minLength":1},
  },
  SignOutRequest: {
    token: {"maxLength":200,"minLength":1},
  },
  SignUpRequest: {
    deviceName: {"maxLength":100,"minLength":1},
    displayName: {"maxLength":40,"minLength":1},
    password: {"maxLength":200,"minLength":10},
  },
  SpendRequest: {
    amount: {"maximum":99999999,"minimum":1},
    note: {"maxLength":80,"minLength":1},
  },
  StreakPauseRequest: {
    dayCount: {"maximum":30,"minimum":1},
  },
  TransferRequest: {
    amount: {"maximum":99999999,"minimum":1},
  },
  UnlockRequest: {
    deviceSecret: {"maxLength":200,"minLength":1},
  },
} as const;
