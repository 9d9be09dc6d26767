import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    pullChanges: build.mutation<PullChangesApiResponse, PullChangesApiArg>({
      query: (queryArg) => ({
        url: `/sync/pull`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    registerBusiness: build.mutation<
      RegisterBusinessApiResponse,
      RegisterBusinessApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/register-business`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
      query: () => ({ url: `/business` }),
    }),
    updateBusiness: build.mutation<
      UpdateBusinessApiResponse,
      UpdateBusinessApiArg
    >({
      query: (queryArg) => ({
        url: `/business`,
        method: "PATCH",
        body: queryArg.updateBusinessInput,
      }),
    }),
    setBusinessLogo: build.mutation<
      SetBusinessLogoApiResponse,
      SetBusinessLogoApiArg
    >({
      query: (queryArg) => ({
        url: `/business/logo`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    removeBusinessLogo: build.mutation<
      RemoveBusinessLogoApiResponse,
      RemoveBusinessLogoApiArg
    >({
      query: () => ({ url: `/business/logo`, method: "DELETE" }),
    }),
    listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>({
      query: (queryArg) => ({
        url: `/locations`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createLocation: build.mutation<
      CreateLocationApiResponse,
      CreateLocationApiArg
    >({
      query: (queryArg) => ({
        url: `/locations`,
        method: "POST",
        body: queryArg.createLocationInput,
      }),
    }),
    getLocation: build.query<GetLocationApiResponse, GetLocationApiArg>({
      query: (queryArg) => ({ url: `/locations/${queryArg.id}` }),
    }),
    updateLocation: build.mutation<
      UpdateLocationApiResponse,
      UpdateLocationApiArg
    >({
      query: (queryArg) => ({
        url: `/locations/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateLocationInput,
      }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: (queryArg) => ({ url: `/users/${queryArg.id}` }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateUserInput,
      }),
    }),
    listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
      query: (queryArg) => ({
        url: `/invites`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites`,
        method: "POST",
        body: queryArg.createInviteInput,
      }),
    }),
    resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${queryArg.id}/resend`,
        method: "POST",
      }),
    }),
    revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${queryArg.id}/revoke`,
        method: "POST",
      }),
    }),
    getInvitePage: build.query<GetInvitePageApiResponse, GetInvitePageApiArg>({
      query: (queryArg) => ({ url: `/invite/${queryArg.token}` }),
    }),
    previewInvite: build.mutation<
      PreviewInviteApiResponse,
      PreviewInviteApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/preview-invite`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: (queryArg) => ({
        url: `/auth/accept-invite`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: (queryArg) => ({
        url: `/products`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          search: queryArg.search,
          archived: queryArg.archived,
        },
      }),
    }),
    createProduct: build.mutation<
      CreateProductApiResponse,
      CreateProductApiArg
    >({
      query: (queryArg) => ({
        url: `/products`,
        method: "POST",
        body: queryArg.createProductInput,
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({ url: `/products/${queryArg.id}` }),
    }),
    updateProduct: build.mutation<
      UpdateProductApiResponse,
      UpdateProductApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateProductInput,
      }),
    }),
    addProductImage: build.mutation<
      AddProductImageApiResponse,
      AddProductImageApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${queryArg.id}/images`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    removeProductImage: build.mutation<
      RemoveProductImageApiResponse,
      RemoveProductImageApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${queryArg.id}/images/${queryArg.fileName}`,
        method: "DELETE",
      }),
    }),
    getImage: build.query<GetImageApiResponse, GetImageApiArg>({
      query: (queryArg) => ({ url: `/images/${queryArg.fileName}` }),
    }),
    getStockedProduct: build.query<
      GetStockedProductApiResponse,
      GetStockedProductApiArg
    >({
      query: (queryArg) => ({ url: `/products/${queryArg.id}/stock` }),
    }),
    listStockLevels: build.query<
      ListStockLevelsApiResponse,
      ListStockLevelsApiArg
    >({
      query: (queryArg) => ({
        url: `/stock`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          productId: queryArg.productId,
          locationId: queryArg.locationId,
        },
      }),
    }),
    listStockMovements: build.query<
      ListStockMovementsApiResponse,
      ListStockMovementsApiArg
    >({
      query: (queryArg) => ({
        url: `/stock/movements`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          productId: queryArg.productId,
          locationId: queryArg.locationId,
        },
      }),
    }),
    adjustStock: build.mutation<AdjustStockApiResponse, AdjustStockApiArg>({
      query: (queryArg) => ({
        url: `/stock/movements`,
        method: "POST",
        body: queryArg.adjustStockInput,
      }),
    }),
    countStock: build.mutation<CountStockApiResponse, CountStockApiArg>({
      query: (queryArg) => ({
        url: `/stock/counts`,
        method: "POST",
        body: queryArg.countStockInput,
      }),
    }),
    setReorderPoint: build.mutation<
      SetReorderPointApiResponse,
      SetReorderPointApiArg
    >({
      query: (queryArg) => ({
        url: `/stock/reorder-point`,
        method: "PUT",
        body: queryArg.setReorderPointInput,
      }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: (queryArg) => ({
        url: `/customers`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createCustomer: build.mutation<
      CreateCustomerApiResponse,
      CreateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers`,
        method: "POST",
        body: queryArg.createCustomerInput,
      }),
    }),
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: (queryArg) => ({ url: `/customers/${queryArg.id}` }),
    }),
    updateCustomer: build.mutation<
      UpdateCustomerApiResponse,
      UpdateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateCustomerInput,
      }),
    }),
    listAppointments: build.query<
      ListAppointmentsApiResponse,
      ListAppointmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
          customerId: queryArg.customerId,
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    createAppointment: build.mutation<
      CreateAppointmentApiResponse,
      CreateAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments`,
        method: "POST",
        body: queryArg.createAppointmentInput,
      }),
    }),
    getAppointment: build.query<
      GetAppointmentApiResponse,
      GetAppointmentApiArg
    >({
      query: (queryArg) => ({ url: `/appointments/${queryArg.id}` }),
    }),
    updateAppointment: build.mutation<
      UpdateAppointmentApiResponse,
      UpdateAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateAppointmentInput,
      }),
    }),
    cancelAppointment: build.mutation<
      CancelAppointmentApiResponse,
      CancelAppointmentApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/cancel`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    startJob: build.mutation<StartJobApiResponse, StartJobApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/start`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    completeJob: build.mutation<CompleteJobApiResponse, CompleteJobApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/complete`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    reportJobProblem: build.mutation<
      ReportJobProblemApiResponse,
      ReportJobProblemApiArg
    >({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/problem`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    addJobNote: build.mutation<AddJobNoteApiResponse, AddJobNoteApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/notes`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    addJobPhoto: build.mutation<AddJobPhotoApiResponse, AddJobPhotoApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/photos`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    signOffJob: build.mutation<SignOffJobApiResponse, SignOffJobApiArg>({
      query: (queryArg) => ({
        url: `/appointments/${queryArg.id}/sign-off`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    createChangeOrder: build.mutation<
      CreateChangeOrderApiResponse,
      CreateChangeOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/change-orders`,
        method: "POST",
        body: queryArg.createChangeOrderInput,
      }),
    }),
    getPaymentPage: build.query<
      GetPaymentPageApiResponse,
      GetPaymentPageApiArg
    >({
      query: (queryArg) => ({
        url: `/pay/${queryArg.token}`,
        params: {
          checkout: queryArg.checkout,
        },
      }),
    }),
    startCheckout: build.mutation<
      StartCheckoutApiResponse,
      StartCheckoutApiArg
    >({
      query: (queryArg) => ({ url: `/pay/${queryArg.token}`, method: "POST" }),
    }),
    receivePaymentEvent: build.mutation<
      ReceivePaymentEventApiResponse,
      ReceivePaymentEventApiArg
    >({
      query: (queryArg) => ({
        url: `/webhooks/payments/${queryArg.businessId}`,
        method: "POST",
      }),
    }),
    listCommEntries: build.query<
      ListCommEntriesApiResponse,
      ListCommEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${queryArg.id}/comm-entries`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createCommEntry: build.mutation<
      CreateCommEntryApiResponse,
      CreateCommEntryApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${queryArg.id}/comm-entries`,
        method: "POST",
        body: queryArg.createCommEntryInput,
      }),
    }),
    exportProducts: build.query<
      ExportProductsApiResponse,
      ExportProductsApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/products`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    exportStock: build.query<ExportStockApiResponse, ExportStockApiArg>({
      query: (queryArg) => ({
        url: `/exports/stock`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    exportCustomers: build.query<
      ExportCustomersApiResponse,
      ExportCustomersApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/customers`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    exportInvoices: build.query<
      ExportInvoicesApiResponse,
      ExportInvoicesApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/invoices`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    exportPayments: build.query<
      ExportPaymentsApiResponse,
      ExportPaymentsApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/payments`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${queryArg.name}/export`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
          rows: queryArg.rows,
          group: queryArg.group,
        },
      }),
    }),
    listPickLists: build.query<ListPickListsApiResponse, ListPickListsApiArg>({
      query: (queryArg) => ({
        url: `/pick-lists`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
          customerId: queryArg.customerId,
          search: queryArg.search,
        },
      }),
    }),
    getPickList: build.query<GetPickListApiResponse, GetPickListApiArg>({
      query: (queryArg) => ({ url: `/pick-lists/${queryArg.id}` }),
    }),
    pickOrder: build.mutation<PickOrderApiResponse, PickOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/pick`,
        method: "POST",
        body: queryArg.pickOrderInput,
      }),
    }),
    deliverOrder: build.mutation<DeliverOrderApiResponse, DeliverOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/deliver`,
        method: "POST",
        body: queryArg.deliverOrderInput,
      }),
    }),
    importProducts: build.mutation<
      ImportProductsApiResponse,
      ImportProductsApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/products`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    importCustomers: build.mutation<
      ImportCustomersApiResponse,
      ImportCustomersApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/customers`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getImportProgress: build.query<
      GetImportProgressApiResponse,
      GetImportProgressApiArg
    >({
      query: (queryArg) => ({ url: `/imports/${queryArg.id}/progress` }),
    }),
    listIntegrations: build.query<
      ListIntegrationsApiResponse,
      ListIntegrationsApiArg
    >({
      query: () => ({ url: `/integrations` }),
    }),
    saveIntegration: build.mutation<
      SaveIntegrationApiResponse,
      SaveIntegrationApiArg
    >({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}`,
        method: "PUT",
        body: queryArg.saveIntegrationInput,
      }),
    }),
    disconnectIntegration: build.mutation<
      DisconnectIntegrationApiResponse,
      DisconnectIntegrationApiArg
    >({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}`,
        method: "DELETE",
      }),
    }),
    testIntegration: build.mutation<
      TestIntegrationApiResponse,
      TestIntegrationApiArg
    >({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}/test`,
        method: "POST",
      }),
    }),
    syncIntegration: build.mutation<
      SyncIntegrationApiResponse,
      SyncIntegrationApiArg
    >({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}/sync`,
        method: "POST",
      }),
    }),
    listSyncLog: build.query<ListSyncLogApiResponse, ListSyncLogApiArg>({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}/log`,
        params: {
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    retrySyncRecords: build.mutation<
      RetrySyncRecordsApiResponse,
      RetrySyncRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/integrations/${queryArg.kind}/retry`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    saveJobSite: build.mutation<SaveJobSiteApiResponse, SaveJobSiteApiArg>({
      query: (queryArg) => ({
        url: `/customers/${queryArg.id}/job-sites`,
        method: "POST",
        body: queryArg.saveJobSiteInput,
      }),
    }),
    listLeads: build.query<ListLeadsApiResponse, ListLeadsApiArg>({
      query: (queryArg) => ({
        url: `/leads`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
        },
      }),
    }),
    createLead: build.mutation<CreateLeadApiResponse, CreateLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads`,
        method: "POST",
        body: queryArg.createLeadInput,
      }),
    }),
    getLead: build.query<GetLeadApiResponse, GetLeadApiArg>({
      query: (queryArg) => ({ url: `/leads/${queryArg.id}` }),
    }),
    updateLead: build.mutation<UpdateLeadApiResponse, UpdateLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateLeadInput,
      }),
    }),
    moveLead: build.mutation<MoveLeadApiResponse, MoveLeadApiArg>({
      query: (queryArg) => ({
        url: `/leads/${queryArg.id}/move`,
        method: "POST",
        body: queryArg.moveLeadInput,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getNotification: build.query<
      GetNotificationApiResponse,
      GetNotificationApiArg
    >({
      query: (queryArg) => ({ url: `/notifications/${queryArg.id}` }),
    }),
    readNotification: build.mutation<
      ReadNotificationApiResponse,
      ReadNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${queryArg.id}/read`,
        method: "POST",
        body: queryArg.readNotificationInput,
      }),
    }),
    savePushToken: build.mutation<
      SavePushTokenApiResponse,
      SavePushTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/push-token`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
          customerId: queryArg.customerId,
          search: queryArg.search,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        method: "POST",
        body: queryArg.createOrderInput,
      }),
    }),
    listOrderSummaries: build.query<
      ListOrderSummariesApiResponse,
      ListOrderSummariesApiArg
    >({
      query: (queryArg) => ({
        url: `/order-summaries`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
          customerId: queryArg.customerId,
          search: queryArg.search,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.id}` }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot-password`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/reset-password`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getPasswordResetPage: build.query<
      GetPasswordResetPageApiResponse,
      GetPasswordResetPageApiArg
    >({
      query: (queryArg) => ({ url: `/reset-password/${queryArg.token}` }),
    }),
    createPasswordResetLink: build.mutation<
      CreatePasswordResetLinkApiResponse,
      CreatePasswordResetLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/users/${queryArg.id}/password-reset-link`,
        method: "POST",
      }),
    }),
    createPaymentRequest: build.mutation<
      CreatePaymentRequestApiResponse,
      CreatePaymentRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/payment-requests`,
        method: "POST",
        body: queryArg.createPaymentRequestInput,
      }),
    }),
    resendPaymentRequest: build.mutation<
      ResendPaymentRequestApiResponse,
      ResendPaymentRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/payment-requests/${queryArg.id}/send`,
        method: "POST",
        body: queryArg.resendPaymentRequestInput,
      }),
    }),
    withdrawPaymentRequest: build.mutation<
      WithdrawPaymentRequestApiResponse,
      WithdrawPaymentRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/payment-requests/${queryArg.id}/withdraw`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    recordPayment: build.mutation<
      RecordPaymentApiResponse,
      RecordPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/payments`,
        method: "POST",
        body: queryArg.recordPaymentInput,
      }),
    }),
    recordRefund: build.mutation<RecordRefundApiResponse, RecordRefundApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/refunds`,
        method: "POST",
        body: queryArg.recordRefundInput,
      }),
    }),
    sendReceipt: build.mutation<SendReceiptApiResponse, SendReceiptApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/receipts`,
        method: "POST",
        body: queryArg.sendReceiptInput,
      }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/profile`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/profile/password`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listSignedInDevices: build.query<
      ListSignedInDevicesApiResponse,
      ListSignedInDevicesApiArg
    >({
      query: () => ({ url: `/profile/devices` }),
    }),
    signOutDevice: build.mutation<
      SignOutDeviceApiResponse,
      SignOutDeviceApiArg
    >({
      query: (queryArg) => ({
        url: `/profile/devices/${queryArg.id}`,
        method: "DELETE",
      }),
    }),
    listPurchaseOrders: build.query<
      ListPurchaseOrdersApiResponse,
      ListPurchaseOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
        },
      }),
    }),
    createPurchaseOrder: build.mutation<
      CreatePurchaseOrderApiResponse,
      CreatePurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders`,
        method: "POST",
        body: queryArg.createPurchaseOrderInput,
      }),
    }),
    getPurchaseOrder: build.query<
      GetPurchaseOrderApiResponse,
      GetPurchaseOrderApiArg
    >({
      query: (queryArg) => ({ url: `/purchase-orders/${queryArg.id}` }),
    }),
    updatePurchaseOrder: build.mutation<
      UpdatePurchaseOrderApiResponse,
      UpdatePurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updatePurchaseOrderInput,
      }),
    }),
    sendPurchaseOrder: build.mutation<
      SendPurchaseOrderApiResponse,
      SendPurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders/${queryArg.id}/send`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    receivePurchaseOrder: build.mutation<
      ReceivePurchaseOrderApiResponse,
      ReceivePurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders/${queryArg.id}/receive`,
        method: "POST",
        body: queryArg.receivePurchaseOrderInput,
      }),
    }),
    cancelPurchaseOrder: build.mutation<
      CancelPurchaseOrderApiResponse,
      CancelPurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders/${queryArg.id}/cancel`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    closePurchaseOrder: build.mutation<
      ClosePurchaseOrderApiResponse,
      ClosePurchaseOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/purchase-orders/${queryArg.id}/close`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getQuotePage: build.query<GetQuotePageApiResponse, GetQuotePageApiArg>({
      query: (queryArg) => ({ url: `/q/${queryArg.token}` }),
    }),
    markQuoteViewed: build.mutation<
      MarkQuoteViewedApiResponse,
      MarkQuoteViewedApiArg
    >({
      query: (queryArg) => ({
        url: `/q/${queryArg.token}/view`,
        method: "POST",
      }),
    }),
    acceptQuoteByLink: build.mutation<
      AcceptQuoteByLinkApiResponse,
      AcceptQuoteByLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/q/${queryArg.token}/accept`,
        method: "POST",
      }),
    }),
    declineQuoteByLink: build.mutation<
      DeclineQuoteByLinkApiResponse,
      DeclineQuoteByLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/q/${queryArg.token}/decline`,
        method: "POST",
      }),
    }),
    listQuotes: build.query<ListQuotesApiResponse, ListQuotesApiArg>({
      query: (queryArg) => ({
        url: `/quotes`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
          customerId: queryArg.customerId,
          search: queryArg.search,
        },
      }),
    }),
    createQuote: build.mutation<CreateQuoteApiResponse, CreateQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes`,
        method: "POST",
        body: queryArg.createQuoteInput,
      }),
    }),
    getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
      query: (queryArg) => ({ url: `/quotes/${queryArg.id}` }),
    }),
    convertQuote: build.mutation<ConvertQuoteApiResponse, ConvertQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/convert`,
        method: "POST",
        body: queryArg.convertQuoteInput,
      }),
    }),
    duplicateQuote: build.mutation<
      DuplicateQuoteApiResponse,
      DuplicateQuoteApiArg
    >({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/duplicate`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    reviseQuote: build.mutation<ReviseQuoteApiResponse, ReviseQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/revisions`,
        method: "POST",
        body: queryArg.reviseQuoteInput,
      }),
    }),
    getQuoteRevision: build.query<
      GetQuoteRevisionApiResponse,
      GetQuoteRevisionApiArg
    >({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/revisions/${queryArg.revision}`,
      }),
    }),
    activateQuoteLink: build.mutation<
      ActivateQuoteLinkApiResponse,
      ActivateQuoteLinkApiArg
    >({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/link`,
        method: "POST",
      }),
    }),
    sendQuote: build.mutation<SendQuoteApiResponse, SendQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/send`,
        method: "POST",
        body: queryArg.sendQuoteInput,
      }),
    }),
    acceptQuote: build.mutation<AcceptQuoteApiResponse, AcceptQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/accept`,
        method: "POST",
        body: queryArg.acceptQuoteInput,
      }),
    }),
    declineQuote: build.mutation<DeclineQuoteApiResponse, DeclineQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${queryArg.id}/decline`,
        method: "POST",
        body: queryArg.declineQuoteInput,
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${queryArg.name}`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
        },
      }),
    }),
    listReportRecords: build.query<
      ListReportRecordsApiResponse,
      ListReportRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/${queryArg.name}/records`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          locationId: queryArg.locationId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          group: queryArg.group,
        },
      }),
    }),
    getPeriodClosing: build.query<
      GetPeriodClosingApiResponse,
      GetPeriodClosingApiArg
    >({
      query: () => ({ url: `/period-closing` }),
    }),
    closePeriod: build.mutation<ClosePeriodApiResponse, ClosePeriodApiArg>({
      query: (queryArg) => ({
        url: `/period-closing`,
        method: "PUT",
        body: queryArg.closePeriodInput,
      }),
    }),
    reserveOrder: build.mutation<ReserveOrderApiResponse, ReserveOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/reserve`,
        method: "POST",
        body: queryArg.reserveOrderInput,
      }),
    }),
    returnGoods: build.mutation<ReturnGoodsApiResponse, ReturnGoodsApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/returns`,
        method: "POST",
        body: queryArg.returnGoodsInput,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.id}/cancel`,
        method: "POST",
        body: queryArg.cancelOrderInput,
      }),
    }),
    listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        method: "POST",
        body: queryArg.createTaskInput,
      }),
    }),
    getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
      query: (queryArg) => ({ url: `/tasks/${queryArg.id}` }),
    }),
    updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateTaskInput,
      }),
    }),
    completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${queryArg.id}/complete`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    reopenTask: build.mutation<ReopenTaskApiResponse, ReopenTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${queryArg.id}/reopen`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listTransfers: build.query<ListTransfersApiResponse, ListTransfersApiArg>({
      query: (queryArg) => ({
        url: `/transfers`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          locationId: queryArg.locationId,
        },
      }),
    }),
    createTransfer: build.mutation<
      CreateTransferApiResponse,
      CreateTransferApiArg
    >({
      query: (queryArg) => ({
        url: `/transfers`,
        method: "POST",
        body: queryArg.createTransferInput,
      }),
    }),
    getTransfer: build.query<GetTransferApiResponse, GetTransferApiArg>({
      query: (queryArg) => ({ url: `/transfers/${queryArg.id}` }),
    }),
    updateTransfer: build.mutation<
      UpdateTransferApiResponse,
      UpdateTransferApiArg
    >({
      query: (queryArg) => ({
        url: `/transfers/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateTransferInput,
      }),
    }),
    sendTransfer: build.mutation<SendTransferApiResponse, SendTransferApiArg>({
      query: (queryArg) => ({
        url: `/transfers/${queryArg.id}/send`,
        method: "POST",
        body: queryArg.sendTransferInput,
      }),
    }),
    receiveTransfer: build.mutation<
      ReceiveTransferApiResponse,
      ReceiveTransferApiArg
    >({
      query: (queryArg) => ({
        url: `/transfers/${queryArg.id}/receive`,
        method: "POST",
        body: queryArg.receiveTransferInput,
      }),
    }),
    cancelTransfer: build.mutation<
      CancelTransferApiResponse,
      CancelTransferApiArg
    >({
      query: (queryArg) => ({
        url: `/transfers/${queryArg.id}/cancel`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listVendors: build.query<ListVendorsApiResponse, ListVendorsApiArg>({
      query: (queryArg) => ({
        url: `/vendors`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createVendor: build.mutation<CreateVendorApiResponse, CreateVendorApiArg>({
      query: (queryArg) => ({
        url: `/vendors`,
        method: "POST",
        body: queryArg.createVendorInput,
      }),
    }),
    getVendor: build.query<GetVendorApiResponse, GetVendorApiArg>({
      query: (queryArg) => ({ url: `/vendors/${queryArg.id}` }),
    }),
    updateVendor: build.mutation<UpdateVendorApiResponse, UpdateVendorApiArg>({
      query: (queryArg) => ({
        url: `/vendors/${queryArg.id}`,
        method: "PATCH",
        body: queryArg.updateVendorInput,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type LogInApiResponse = /** status 200 Success */ SessionTokens;
export type LogInApiArg = {
  body: {
    email: string;
    password: string;
    deviceName?: string;
  };
};
export type RefreshSessionApiResponse = /** status 200 Success */ SessionTokens;
export type RefreshSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type LogOutApiResponse = /** status 200 Success */ {};
export type LogOutApiArg = {
  body: {
    refreshToken: string;
  };
};
export type PullChangesApiResponse = /** status 200 Success */ PullResponse;
export type PullChangesApiArg = {
  body: {
    cursors: {
      [key: string]: string;
    };
  };
};
export type RegisterBusinessApiResponse =
  /** status 201 Success */ SessionTokens;
export type RegisterBusinessApiArg = {
  body: {
    businessName: string;
    locationName: string;
    name: string;
    email: string;
    password: string;
    timeZone: string;
    currency?: string;
    taxRate?: number;
    deviceName?: string;
  };
};
export type GetBusinessApiResponse = /** status 200 Success */ Business;
export type GetBusinessApiArg = void;
export type UpdateBusinessApiResponse = /** status 200 Success */ Business;
export type UpdateBusinessApiArg = {
  updateBusinessInput: UpdateBusinessInput;
};
export type SetBusinessLogoApiResponse = /** status 200 Success */ Business;
export type SetBusinessLogoApiArg = {
  body: {
    file: Blob;
  };
};
export type RemoveBusinessLogoApiResponse = /** status 200 Success */ Business;
export type RemoveBusinessLogoApiArg = void;
export type ListLocationsApiResponse = /** status 200 Success */ {
  items: Location[];
  nextCursor: string | null;
};
export type ListLocationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateLocationApiResponse = /** status 201 Success */ Location;
export type CreateLocationApiArg = {
  createLocationInput: CreateLocationInput;
};
export type GetLocationApiResponse = /** status 200 Success */ Location;
export type GetLocationApiArg = {
  id: string;
};
export type UpdateLocationApiResponse = /** status 200 Success */ Location;
export type UpdateLocationApiArg = {
  id: string;
  updateLocationInput: UpdateLocationInput;
};
export type ListUsersApiResponse = /** status 200 Success */ {
  items: User[];
  nextCursor: string | null;
};
export type ListUsersApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetUserApiResponse = /** status 200 Success */ User;
export type GetUserApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 Success */ User;
export type UpdateUserApiArg = {
  id: string;
  updateUserInput: UpdateUserInput;
};
export type ListInvitesApiResponse = /** status 200 Success */ {
  items: Invite[];
  nextCursor: string | null;
};
export type ListInvitesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateInviteApiResponse = /** status 201 Success */ Invite;
export type CreateInviteApiArg = {
  createInviteInput: CreateInviteInput;
};
export type ResendInviteApiResponse = /** status 200 Success */ Invite;
export type ResendInviteApiArg = {
  id: string;
};
export type RevokeInviteApiResponse = /** status 200 Success */ Invite;
export type RevokeInviteApiArg = {
  id: string;
};
export type GetInvitePageApiResponse = /** status 200 Success */ string;
export type GetInvitePageApiArg = {
  token: string;
};
export type PreviewInviteApiResponse = /** status 200 Success */ InvitePreview;
export type PreviewInviteApiArg = {
  body: {
    token: string;
  };
};
export type AcceptInviteApiResponse = /** status 200 Success */ SessionTokens;
export type AcceptInviteApiArg = {
  body: {
    token: string;
    name: string;
    password: string;
    deviceName?: string;
  };
};
export type ListProductsApiResponse = /** status 200 Success */ {
  items: Product[];
  nextCursor: string | null;
};
export type ListProductsApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
  archived?: "true" | "false";
};
export type CreateProductApiResponse = /** status 201 Success */ Product;
export type CreateProductApiArg = {
  createProductInput: CreateProductInput;
};
export type GetProductApiResponse = /** status 200 Success */ Product;
export type GetProductApiArg = {
  id: string;
};
export type UpdateProductApiResponse = /** status 200 Success */ Product;
export type UpdateProductApiArg = {
  id: string;
  updateProductInput: UpdateProductInput;
};
export type AddProductImageApiResponse = /** status 200 Success */ Product;
export type AddProductImageApiArg = {
  id: string;
  body: {
    file: Blob;
  };
};
export type RemoveProductImageApiResponse = /** status 200 Success */ Product;
export type RemoveProductImageApiArg = {
  id: string;
  fileName: string;
};
export type GetImageApiResponse = /** status 200 Success */ Blob;
export type GetImageApiArg = {
  fileName: string;
};
export type GetStockedProductApiResponse =
  /** status 200 Success */ StockedProduct;
export type GetStockedProductApiArg = {
  id: string;
};
export type ListStockLevelsApiResponse = /** status 200 Success */ {
  items: StockLevel[];
  nextCursor: string | null;
};
export type ListStockLevelsApiArg = {
  limit?: number;
  cursor?: string;
  productId?: string;
  locationId?: string;
};
export type ListStockMovementsApiResponse = /** status 200 Success */ {
  items: StockMovement[];
  nextCursor: string | null;
};
export type ListStockMovementsApiArg = {
  limit?: number;
  cursor?: string;
  productId: string;
  locationId?: string;
};
export type AdjustStockApiResponse = /** status 201 Success */ StockAdjustment;
export type AdjustStockApiArg = {
  adjustStockInput: AdjustStockInput;
};
export type CountStockApiResponse = /** status 200 Success */ StockLevel;
export type CountStockApiArg = {
  countStockInput: CountStockInput;
};
export type SetReorderPointApiResponse = /** status 200 Success */ StockLevel;
export type SetReorderPointApiArg = {
  setReorderPointInput: SetReorderPointInput;
};
export type ListCustomersApiResponse = /** status 200 Success */ {
  items: Customer[];
  nextCursor: string | null;
};
export type ListCustomersApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateCustomerApiResponse = /** status 201 Success */ Customer;
export type CreateCustomerApiArg = {
  createCustomerInput: CreateCustomerInput;
};
export type GetCustomerApiResponse = /** status 200 Success */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse = /** status 200 Success */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  updateCustomerInput: UpdateCustomerInput;
};
export type ListAppointmentsApiResponse = /** status 200 Success */ {
  items: Appointment[];
  nextCursor: string | null;
};
export type ListAppointmentsApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
  customerId?: string;
  from?: string;
  to?: string;
};
export type CreateAppointmentApiResponse =
  /** status 201 Success */ Appointment;
export type CreateAppointmentApiArg = {
  createAppointmentInput: CreateAppointmentInput;
};
export type GetAppointmentApiResponse = /** status 200 Success */ Appointment;
export type GetAppointmentApiArg = {
  id: string;
};
export type UpdateAppointmentApiResponse =
  /** status 200 Success */ Appointment;
export type UpdateAppointmentApiArg = {
  id: string;
  updateAppointmentInput: UpdateAppointmentInput;
};
export type CancelAppointmentApiResponse =
  /** status 200 Success */ Appointment;
export type CancelAppointmentApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    id?: string;
  };
};
export type StartJobApiResponse = /** status 200 Success */ Appointment;
export type StartJobApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    id?: string;
  };
};
export type CompleteJobApiResponse = /** status 200 Success */ Appointment;
export type CompleteJobApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    id?: string;
  };
};
export type ReportJobProblemApiResponse = /** status 200 Success */ Appointment;
export type ReportJobProblemApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    id?: string;
    reason: string;
  };
};
export type AddJobNoteApiResponse =
  | /** status 200 Success */ Appointment
  | {
      id: string;
    };
export type AddJobNoteApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    id?: string;
    text: string;
  };
};
export type AddJobPhotoApiResponse =
  | /** status 200 Success */ Appointment
  | {
      id: string;
    };
export type AddJobPhotoApiArg = {
  id: string;
  body: {
    file: Blob;
  } & {
    occurredAt?: string;
    id?: string;
  };
};
export type SignOffJobApiResponse =
  | /** status 200 Success */ Appointment
  | {
      id: string;
    };
export type SignOffJobApiArg = {
  id: string;
  body: {
    occurredAt?: string;
    signature: Signature;
  };
};
export type CreateChangeOrderApiResponse = /** status 201 Success */ Order;
export type CreateChangeOrderApiArg = {
  id: string;
  createChangeOrderInput: CreateChangeOrderInput;
};
export type GetPaymentPageApiResponse = /** status 200 Success */ string;
export type GetPaymentPageApiArg = {
  token: string;
  checkout?: string;
};
export type StartCheckoutApiResponse = unknown;
export type StartCheckoutApiArg = {
  token: string;
};
export type ReceivePaymentEventApiResponse = /** status 200 Success */ {
  received: boolean;
};
export type ReceivePaymentEventApiArg = {
  businessId: string;
};
export type ListCommEntriesApiResponse = /** status 200 Success */ {
  items: CommEntry[];
  nextCursor: string | null;
};
export type ListCommEntriesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type CreateCommEntryApiResponse = /** status 201 Success */ CommEntry;
export type CreateCommEntryApiArg = {
  id: string;
  createCommEntryInput: CreateCommEntryInput;
};
export type ExportProductsApiResponse = /** status 200 Success */ string;
export type ExportProductsApiArg = {
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ExportStockApiResponse = /** status 200 Success */ string;
export type ExportStockApiArg = {
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ExportCustomersApiResponse = /** status 200 Success */ string;
export type ExportCustomersApiArg = {
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ExportInvoicesApiResponse = /** status 200 Success */ string;
export type ExportInvoicesApiArg = {
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ExportPaymentsApiResponse = /** status 200 Success */ string;
export type ExportPaymentsApiArg = {
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ExportReportApiResponse = /** status 200 Success */ string;
export type ExportReportApiArg = {
  name: string;
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
  rows?: "groups" | "records";
  /** The key of one group. Defaults to all groups. */
  group?: string;
};
export type ListPickListsApiResponse = /** status 200 Success */ {
  items: PickList[];
  nextCursor: string | null;
};
export type ListPickListsApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
  customerId?: string;
  /** A short reference, or words that each match any part of the customer's name or the start of the number */
  search?: string;
};
export type GetPickListApiResponse = /** status 200 Success */ PickList;
export type GetPickListApiArg = {
  id: string;
};
export type PickOrderApiResponse = /** status 200 Success */ Order | PickList;
export type PickOrderApiArg = {
  id: string;
  pickOrderInput: PickOrderInput;
};
export type DeliverOrderApiResponse =
  /** status 200 Success */ Order | PickList;
export type DeliverOrderApiArg = {
  id: string;
  deliverOrderInput: DeliverOrderInput;
};
export type ImportProductsApiResponse = /** status 200 Success */ ImportResult;
export type ImportProductsApiArg = {
  body: {
    file: Blob;
  } & {
    /** Names the import in GET /imports/{id}/progress */
    id?: string;
    /** An ImportMapping as JSON */
    mapping?: string;
    dryRun?: "true" | "false";
  };
};
export type ImportCustomersApiResponse = /** status 200 Success */ ImportResult;
export type ImportCustomersApiArg = {
  body: {
    file: Blob;
  } & {
    /** Names the import in GET /imports/{id}/progress */
    id?: string;
    /** An ImportMapping as JSON */
    mapping?: string;
    dryRun?: "true" | "false";
  };
};
export type GetImportProgressApiResponse =
  /** status 200 Success */ ImportProgress;
export type GetImportProgressApiArg = {
  id: string;
};
export type ListIntegrationsApiResponse = /** status 200 Success */ {
  items: Integration[];
};
export type ListIntegrationsApiArg = void;
export type SaveIntegrationApiResponse =
  /** status 200 Success */ SavedIntegration;
export type SaveIntegrationApiArg = {
  kind: string;
  saveIntegrationInput: SaveIntegrationInput;
};
export type DisconnectIntegrationApiResponse =
  /** status 200 Success */ Integration;
export type DisconnectIntegrationApiArg = {
  kind: string;
};
export type TestIntegrationApiResponse = /** status 200 Success */ Integration;
export type TestIntegrationApiArg = {
  kind: string;
};
export type SyncIntegrationApiResponse = /** status 200 Success */ Integration;
export type SyncIntegrationApiArg = {
  kind: string;
};
export type ListSyncLogApiResponse = /** status 200 Success */ {
  items: SyncLogEntry[];
};
export type ListSyncLogApiArg = {
  kind: string;
  limit?: number;
  status?: "pending" | "synced" | "failed";
};
export type RetrySyncRecordsApiResponse = /** status 200 Success */ Integration;
export type RetrySyncRecordsApiArg = {
  kind: string;
  body: {
    /** Defaults to every failed entry. */
    entryId?: number;
  };
};
export type SaveJobSiteApiResponse = /** status 200 Success */ JobSite;
export type SaveJobSiteApiArg = {
  id: string;
  saveJobSiteInput: SaveJobSiteInput;
};
export type ListLeadsApiResponse = /** status 200 Success */ {
  items: Lead[];
  nextCursor: string | null;
};
export type ListLeadsApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
};
export type CreateLeadApiResponse = /** status 201 Success */ Lead;
export type CreateLeadApiArg = {
  createLeadInput: CreateLeadInput;
};
export type GetLeadApiResponse = /** status 200 Success */ Lead;
export type GetLeadApiArg = {
  id: string;
};
export type UpdateLeadApiResponse = /** status 200 Success */ Lead;
export type UpdateLeadApiArg = {
  id: string;
  updateLeadInput: UpdateLeadInput;
};
export type MoveLeadApiResponse = /** status 200 Success */ Lead;
export type MoveLeadApiArg = {
  id: string;
  moveLeadInput: MoveLeadInput;
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetNotificationApiResponse = /** status 200 Success */ Notification;
export type GetNotificationApiArg = {
  id: string;
};
export type ReadNotificationApiResponse =
  /** status 200 Success */ Notification;
export type ReadNotificationApiArg = {
  id: string;
  readNotificationInput: ReadNotificationInput;
};
export type SavePushTokenApiResponse = /** status 200 Success */ {
  pushToken: string | null;
};
export type SavePushTokenApiArg = {
  body: {
    pushToken: string | null;
  };
};
export type ListOrdersApiResponse = /** status 200 Success */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListOrdersApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
  customerId?: string;
  /** A short reference, or words that each match any part of the customer's name or the start of the number */
  search?: string;
};
export type CreateOrderApiResponse = /** status 201 Success */ Order;
export type CreateOrderApiArg = {
  createOrderInput: CreateOrderInput;
};
export type ListOrderSummariesApiResponse = /** status 200 Success */ {
  items: OrderSummary[];
  nextCursor: string | null;
};
export type ListOrderSummariesApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
  customerId?: string;
  /** A short reference, or words that each match any part of the customer's name or the start of the number */
  search?: string;
};
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type RequestPasswordResetApiResponse = /** status 200 Success */ {};
export type RequestPasswordResetApiArg = {
  body: {
    email: string;
  };
};
export type ResetPasswordApiResponse = /** status 200 Success */ SessionTokens;
export type ResetPasswordApiArg = {
  body: {
    token: string;
    password: string;
    deviceName?: string;
  };
};
export type GetPasswordResetPageApiResponse = /** status 200 Success */ string;
export type GetPasswordResetPageApiArg = {
  token: string;
};
export type CreatePasswordResetLinkApiResponse = /** status 200 Success */ {
  link: string;
};
export type CreatePasswordResetLinkApiArg = {
  id: string;
};
export type CreatePaymentRequestApiResponse =
  /** status 201 Success */ PaymentRequest;
export type CreatePaymentRequestApiArg = {
  id: string;
  createPaymentRequestInput: CreatePaymentRequestInput;
};
export type ResendPaymentRequestApiResponse =
  /** status 200 Success */ PaymentRequest;
export type ResendPaymentRequestApiArg = {
  id: string;
  resendPaymentRequestInput: ResendPaymentRequestInput;
};
export type WithdrawPaymentRequestApiResponse =
  /** status 200 Success */ PaymentRequest;
export type WithdrawPaymentRequestApiArg = {
  id: string;
  body: {};
};
export type RecordPaymentApiResponse = /** status 201 Success */ Order;
export type RecordPaymentApiArg = {
  id: string;
  recordPaymentInput: RecordPaymentInput;
};
export type RecordRefundApiResponse = /** status 201 Success */ Order;
export type RecordRefundApiArg = {
  id: string;
  recordRefundInput: RecordRefundInput;
};
export type SendReceiptApiResponse = /** status 200 Success */ Order;
export type SendReceiptApiArg = {
  id: string;
  sendReceiptInput: SendReceiptInput;
};
export type UpdateProfileApiResponse = /** status 200 Success */ User;
export type UpdateProfileApiArg = {
  body: {
    name: string;
  };
};
export type ChangePasswordApiResponse = /** status 200 Success */ {};
export type ChangePasswordApiArg = {
  body: {
    currentPassword: string;
    newPassword: string;
  };
};
export type ListSignedInDevicesApiResponse = /** status 200 Success */ {
  items: SignedInDevice[];
};
export type ListSignedInDevicesApiArg = void;
export type SignOutDeviceApiResponse = /** status 200 Success */ {};
export type SignOutDeviceApiArg = {
  id: string;
};
export type ListPurchaseOrdersApiResponse = /** status 200 Success */ {
  items: PurchaseOrder[];
  nextCursor: string | null;
};
export type ListPurchaseOrdersApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
};
export type CreatePurchaseOrderApiResponse =
  /** status 201 Success */ PurchaseOrder;
export type CreatePurchaseOrderApiArg = {
  createPurchaseOrderInput: CreatePurchaseOrderInput;
};
export type GetPurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type GetPurchaseOrderApiArg = {
  id: string;
};
export type UpdatePurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type UpdatePurchaseOrderApiArg = {
  id: string;
  updatePurchaseOrderInput: UpdatePurchaseOrderInput;
};
export type SendPurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type SendPurchaseOrderApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type ReceivePurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type ReceivePurchaseOrderApiArg = {
  id: string;
  receivePurchaseOrderInput: ReceivePurchaseOrderInput;
};
export type CancelPurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type CancelPurchaseOrderApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type ClosePurchaseOrderApiResponse =
  /** status 200 Success */ PurchaseOrder;
export type ClosePurchaseOrderApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type GetQuotePageApiResponse = /** status 200 Success */ string;
export type GetQuotePageApiArg = {
  token: string;
};
export type MarkQuoteViewedApiResponse = /** status 204 Success */ string;
export type MarkQuoteViewedApiArg = {
  token: string;
};
export type AcceptQuoteByLinkApiResponse = unknown;
export type AcceptQuoteByLinkApiArg = {
  token: string;
};
export type DeclineQuoteByLinkApiResponse = unknown;
export type DeclineQuoteByLinkApiArg = {
  token: string;
};
export type ListQuotesApiResponse = /** status 200 Success */ {
  items: Quote[];
  nextCursor: string | null;
};
export type ListQuotesApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
  customerId?: string;
  /** A short reference, or words that each match any part of the customer's name or the start of the number */
  search?: string;
};
export type CreateQuoteApiResponse = /** status 201 Success */ Quote;
export type CreateQuoteApiArg = {
  createQuoteInput: CreateQuoteInput;
};
export type GetQuoteApiResponse = /** status 200 Success */ Quote;
export type GetQuoteApiArg = {
  id: string;
};
export type ConvertQuoteApiResponse = /** status 200 Success */ Order;
export type ConvertQuoteApiArg = {
  id: string;
  convertQuoteInput: ConvertQuoteInput;
};
export type DuplicateQuoteApiResponse = /** status 201 Success */ Quote;
export type DuplicateQuoteApiArg = {
  id: string;
  body: {
    id?: string;
  };
};
export type ReviseQuoteApiResponse = /** status 200 Success */ Quote;
export type ReviseQuoteApiArg = {
  id: string;
  reviseQuoteInput: ReviseQuoteInput;
};
export type GetQuoteRevisionApiResponse =
  /** status 200 Success */ QuoteAtRevision;
export type GetQuoteRevisionApiArg = {
  id: string;
  revision: string;
};
export type ActivateQuoteLinkApiResponse = /** status 200 Success */ Quote;
export type ActivateQuoteLinkApiArg = {
  id: string;
};
export type SendQuoteApiResponse = /** status 200 Success */ Quote;
export type SendQuoteApiArg = {
  id: string;
  sendQuoteInput: SendQuoteInput;
};
export type AcceptQuoteApiResponse = /** status 200 Success */ Quote;
export type AcceptQuoteApiArg = {
  id: string;
  acceptQuoteInput: AcceptQuoteInput;
};
export type DeclineQuoteApiResponse = /** status 200 Success */ Quote;
export type DeclineQuoteApiArg = {
  id: string;
  declineQuoteInput: DeclineQuoteInput;
};
export type GetReportApiResponse = /** status 200 Success */ Report;
export type GetReportApiArg = {
  name: string;
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
};
export type ListReportRecordsApiResponse = /** status 200 Success */ {
  items: ReportRecord[];
  nextCursor: string | null;
};
export type ListReportRecordsApiArg = {
  name: string;
  /** The first day, in each location's time zone. Defaults to the first record. */
  from?: string;
  /** The last day. Defaults to the latest record. */
  to?: string;
  /** Defaults to all of the user's locations. */
  locationId?: string;
  limit?: number;
  cursor?: string;
  /** The key of one group. Defaults to all groups. */
  group?: string;
};
export type GetPeriodClosingApiResponse =
  /** status 200 Success */ PeriodClosing;
export type GetPeriodClosingApiArg = void;
export type ClosePeriodApiResponse = /** status 200 Success */ PeriodClosing;
export type ClosePeriodApiArg = {
  closePeriodInput: ClosePeriodInput;
};
export type ReserveOrderApiResponse = /** status 200 Success */ Order;
export type ReserveOrderApiArg = {
  id: string;
  reserveOrderInput: ReserveOrderInput;
};
export type ReturnGoodsApiResponse = /** status 201 Success */ Order;
export type ReturnGoodsApiArg = {
  id: string;
  returnGoodsInput: ReturnGoodsInput;
};
export type CancelOrderApiResponse = /** status 200 Success */ Order;
export type CancelOrderApiArg = {
  id: string;
  cancelOrderInput: CancelOrderInput;
};
export type ListTasksApiResponse = /** status 200 Success */ {
  items: Task[];
  nextCursor: string | null;
};
export type ListTasksApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateTaskApiResponse = /** status 201 Success */ Task;
export type CreateTaskApiArg = {
  createTaskInput: CreateTaskInput;
};
export type GetTaskApiResponse = /** status 200 Success */ Task;
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse = /** status 200 Success */ Task;
export type UpdateTaskApiArg = {
  id: string;
  updateTaskInput: UpdateTaskInput;
};
export type CompleteTaskApiResponse = /** status 200 Success */ Task;
export type CompleteTaskApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type ReopenTaskApiResponse = /** status 200 Success */ Task;
export type ReopenTaskApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type ListTransfersApiResponse = /** status 200 Success */ {
  items: Transfer[];
  nextCursor: string | null;
};
export type ListTransfersApiArg = {
  limit?: number;
  cursor?: string;
  locationId?: string;
};
export type CreateTransferApiResponse = /** status 201 Success */ Transfer;
export type CreateTransferApiArg = {
  createTransferInput: CreateTransferInput;
};
export type GetTransferApiResponse = /** status 200 Success */ Transfer;
export type GetTransferApiArg = {
  id: string;
};
export type UpdateTransferApiResponse = /** status 200 Success */ Transfer;
export type UpdateTransferApiArg = {
  id: string;
  updateTransferInput: UpdateTransferInput;
};
export type SendTransferApiResponse = /** status 200 Success */ Transfer;
export type SendTransferApiArg = {
  id: string;
  sendTransferInput: SendTransferInput;
};
export type ReceiveTransferApiResponse = /** status 200 Success */ Transfer;
export type ReceiveTransferApiArg = {
  id: string;
  receiveTransferInput: ReceiveTransferInput;
};
export type CancelTransferApiResponse = /** status 200 Success */ Transfer;
export type CancelTransferApiArg = {
  id: string;
  body: {
    occurredAt?: string;
  };
};
export type ListVendorsApiResponse = /** status 200 Success */ {
  items: Vendor[];
  nextCursor: string | null;
};
export type ListVendorsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateVendorApiResponse = /** status 201 Success */ Vendor;
export type CreateVendorApiArg = {
  createVendorInput: CreateVendorInput;
};
export type GetVendorApiResponse = /** status 200 Success */ Vendor;
export type GetVendorApiArg = {
  id: string;
};
export type UpdateVendorApiResponse = /** status 200 Success */ Vendor;
export type UpdateVendorApiArg = {
  id: string;
  updateVendorInput: UpdateVendorInput;
};
export type Problem = {
  status: number;
  code: string;
  detail: string;
  errors?: {
    [key: string]: string;
  };
  [key: string]: unknown | null;
};
export type Role = "admin" | "sales" | "inventory" | "installer";
export type SessionTokens = {
  accessToken: string;
  refreshToken: string;
  user: {
    id: string;
    businessId: string;
    email: string;
    name: string;
    role: Role;
    locationIds: string[];
    isActive: boolean;
  };
};
export type PartitionPage = {
  records: {
    id: string;
    version: number;
    [key: string]: unknown | null;
  }[];
  deletedIds: string[];
  isReset: boolean;
  version: number;
};
export type PullResponse = {
  cursors: {
    [key: string]: string;
  };
  hasMore: boolean;
  remainingCount: number;
  incompletePartitions: string[];
  changes: {
    [key: string]: PartitionPage;
  };
};
export type Business = {
  id: string;
  version: number;
  name: string;
  currency: string;
  ownerId: string;
  color: string;
  logoUrl: string | null;
  terms: string;
  paymentInstructions: string;
  quoteExpiryDays: number;
  depositPercent: number;
  /** Days from an invoice’s date to its due date */
  paymentTermsDays: number;
  wastePresets: {
    name: string;
    percent: number;
  }[];
  isSetupDismissed: boolean;
};
export type UpdateBusinessInput = {
  name?: string;
  currency?: string;
  /** Stored darkened if white text on it would be unreadable */
  color?: string;
  terms?: string;
  paymentInstructions?: string;
  quoteExpiryDays?: number;
  depositPercent?: number;
  paymentTermsDays?: number;
  wastePresets?: {
    name: string;
    percent: number;
  }[];
  isSetupDismissed?: boolean;
  base?: {
    [key: string]: unknown | null;
  };
};
export type Location = {
  id: string;
  version: number;
  businessId: string;
  name: string;
  address: string;
  taxRate: number;
  timeZone: string;
  createdAt: string;
};
export type CreateLocationInput = {
  id?: string;
  name: string;
  address?: string;
  taxRate: number;
  timeZone: string;
};
export type UpdateLocationInput = {
  name?: string;
  address?: string;
  taxRate?: number;
  timeZone?: string;
  base?: {
    [key: string]: unknown | null;
  };
};
export type User = {
  id: string;
  version: number;
  businessId: string;
  email: string;
  name: string;
  role: Role;
  locationIds: string[];
  isActive: boolean;
};
export type UpdateUserInput = {
  role?: Role;
  locationIds?: string[];
  isActive?: boolean;
};
export type Invite = {
  id: string;
  version: number;
  email: string;
  role: Role;
  locationIds: string[];
  status: "pending" | "accepted" | "revoked";
  expiresAt: string;
  link: string;
  /** False when the server has no SMTP connection, so the Admin shares the link */
  isEmailed: boolean;
};
export type CreateInviteInput = {
  id?: string;
  email: string;
  role: Role;
  locationIds: string[];
};
export type InvitePreview = {
  businessName: string;
  email: string;
  role: Role;
};
export type Product = {
  id: string;
  version: number;
  sku: string;
  name: string;
  manufacturer: string;
  collection: string | null;
  category: string;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  price: number;
  coveragePerBox: number | null;
  rollWidth: number | null;
  taxable: boolean;
  barcode: string | null;
  specs: {
    [key: string]: string;
  };
  imageUrls: string[];
  archived: boolean;
  externalId: string | null;
  cost?: number | null;
};
export type CreateProductInput = {
  sku: string;
  name: string;
  manufacturer: string;
  category: string;
  unit: "sqft" | "unit";
  price: number;
  collection?: string | null;
  kind?: "goods" | "service";
  cost?: number | null;
  coveragePerBox?: number | null;
  rollWidth?: number | null;
  taxable?: boolean;
  barcode?: string | null;
  specs?: {
    [key: string]: string;
  };
  archived?: boolean;
  externalId?: string | null;
  id?: string;
};
export type UpdateProductInput = {
  sku?: string;
  name?: string;
  manufacturer?: string;
  category?: string;
  unit?: "sqft" | "unit";
  price?: number;
  collection?: string | null;
  kind?: "goods" | "service";
  cost?: number | null;
  coveragePerBox?: number | null;
  rollWidth?: number | null;
  taxable?: boolean;
  barcode?: string | null;
  specs?: {
    [key: string]: string;
  };
  archived?: boolean;
  externalId?: string | null;
  base?: {
    [key: string]: unknown | null;
  };
};
export type StockTotals = {
  locationId: string;
  onHand: number;
  reserved: number;
  available: number;
  incoming: number;
  reorderPoint: number | null;
};
export type StockedProduct = {
  id: string;
  version: number;
  sku: string;
  name: string;
  manufacturer: string;
  collection: string | null;
  category: string;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  price: number;
  coveragePerBox: number | null;
  rollWidth: number | null;
  taxable: boolean;
  barcode: string | null;
  specs: {
    [key: string]: string;
  };
  imageUrls: string[];
  archived: boolean;
  externalId: string | null;
  cost?: number | null;
  /** One entry for each location that has had the product */
  stockLevels: StockTotals[];
};
export type StockLot = {
  lot: string | null;
  onHand: number;
  reserved: number;
  available: number;
};
export type StockReservation = {
  orderId: string;
  orderNumber: string;
  lot: string | null;
  qty: number;
};
export type StockArrival = {
  documentType: "transfer" | "purchaseOrder";
  documentId: string;
  documentNumber: string;
  orderId: string | null;
  expectedAt: string | null;
  qty: number;
};
export type StockLevel = {
  id: string;
  version: number;
  productId: string;
  locationId: string;
  onHand: number;
  reserved: number;
  available: number;
  incoming: number;
  reorderPoint: number | null;
  outgoing: number;
  lots: StockLot[];
  reservations: StockReservation[];
  arrivals: StockArrival[];
};
export type StockMovement = {
  id: string;
  version: number;
  productId: string;
  locationId: string;
  delta: number;
  reason: "sale" | "transfer" | "receipt" | "adjust" | "return";
  refId: string | null;
  refNumber: string | null;
  lot: string | null;
  note: string;
  at: string;
  by: string | null;
};
export type StockAdjustment = {
  id: string;
  version: number;
  productId: string;
  locationId: string;
  delta: number;
  reason: "sale" | "transfer" | "receipt" | "adjust" | "return";
  refId: string | null;
  refNumber: string | null;
  lot: string | null;
  note: string;
  at: string;
  by: string | null;
  stockLevel: StockTotals;
};
export type AdjustStockInput = {
  occurredAt?: string;
  id?: string;
  productId: string;
  locationId: string;
  delta: number;
  note: string;
  lot?: string | null;
};
export type CountStockInput = {
  occurredAt?: string;
  productId: string;
  locationId: string;
  qty: number;
  note: string;
  lot?: string | null;
};
export type SetReorderPointInput = {
  productId: string;
  locationId: string;
  reorderPoint: number | null;
};
export type Customer = {
  id: string;
  version: number;
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  notes: string;
  taxExempt: boolean;
  createdAt: string;
};
export type CreateCustomerInput = {
  name: string;
  phone?: string | null;
  email?: string | null;
  address?: string | null;
  notes?: string;
  taxExempt?: boolean;
  id?: string;
  occurredAt?: string;
};
export type UpdateCustomerInput = {
  name?: string;
  phone?: string | null;
  email?: string | null;
  address?: string | null;
  notes?: string;
  taxExempt?: boolean;
  base?: {
    [key: string]: unknown | null;
  };
};
export type AppointmentType = "consultation" | "measurement" | "installation";
export type AppointmentStatus =
  "scheduled" | "in_progress" | "done" | "problem" | "cancelled";
export type Room = {
  id: string;
  name: string;
  rectangles: {
    lengthInches: number;
    widthInches: number;
    isSubtracted: boolean;
  }[];
};
export type JobMaterial = {
  id: string;
  name: string;
  sku: string | null;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  qty: number;
  boxes: number | null;
  rooms: Room[];
  lots: string[];
  imageUrl: string | null;
  isUnreserved: boolean;
};
export type JobEvent = {
  id: string;
  kind: "note" | "in_progress" | "done" | "problem" | "cancelled";
  text: string;
  at: string;
  by: string;
};
export type JobPhoto = {
  id: string;
  url: string;
  at: string;
  by: string;
};
export type Signature = {
  signerName: string;
  path: string;
};
export type Appointment = {
  id: string;
  version: number;
  type: AppointmentType;
  status: AppointmentStatus;
  locationId: string;
  customerId: string;
  customerName: string;
  customerPhone: string | null;
  orderId: string | null;
  orderNumber: string | null;
  isOrderCancelled: boolean;
  address: string;
  start: string;
  end: string;
  assigneeIds: string[];
  notes: string;
  materials: JobMaterial[];
  siteRooms: Room[];
  events: JobEvent[];
  photos: JobPhoto[];
  photoUrls: string[];
  signOff: {
    signature: Signature;
    at: string;
  } | null;
  createdBy: string;
  createdAt: string;
};
export type CreateAppointmentInput = {
  type: AppointmentType;
  orderId?: string | null;
  address: string;
  start: string;
  end: string;
  assigneeIds: string[];
  notes?: string;
  id?: string;
  customerId: string;
  locationId: string;
  occurredAt?: string;
};
export type UpdateAppointmentInput = {
  type?: AppointmentType;
  orderId?: string | null;
  address?: string;
  start?: string;
  end?: string;
  assigneeIds?: string[];
  notes?: string;
  base?: {
    [key: string]: unknown | null;
  };
};
export type Fulfillment =
  "new" | "reserved" | "picked" | "delivered" | "installed" | "cancelled";
export type OrderEvent = {
  fulfillment: Fulfillment;
  at: string;
  by: string;
};
export type OrderLine = {
  id: string;
  productId: string | null;
  sku: string | null;
  name: string;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  requestedQty: number;
  wastePercent: number;
  rooms: Room[];
  coveragePerBox: number | null;
  rollWidth: number | null;
  rollDirection: ("length" | "width" | null) | null;
  boxes: number | null;
  qty: number;
  unitPrice: number;
  listPrice: number;
  taxable: boolean;
  amount: number;
  cost?: number | null;
  reservedQty: number;
  pickedQty: number;
  deliveredQty: number;
  returnedQty: number;
  reservations: {
    lot: string | null;
    qty: number;
  }[];
};
export type PaymentStatus =
  "unpaid" | "requested" | "partial" | "paid" | "failed";
export type Payment = {
  id: string;
  method: "link" | "cash" | "check" | "card_terminal" | "financing" | "refund";
  /** Negative for a refund */
  amount: number;
  note: string;
  paymentRequestId: string | null;
  providerRef: string | null;
  at: string;
  by: string | null;
};
export type PaymentRequest = {
  id: string;
  orderId: string;
  amount: number;
  channel: "email" | "sms";
  link: string;
  providerRef: string | null;
  status: "pending" | "paid" | "expired" | "failed";
  /** `shared` when the channel is not connected */
  deliveryStatus: "queued" | "shared";
  createdAt: string;
  sentAt: string;
  expiresAt: string;
  by: string;
};
export type LotQuantity = {
  lineId: string;
  lot: string | null;
  qty: number;
};
export type Delivery = {
  id: string;
  at: string;
  by: string;
  lines: LotQuantity[];
};
export type OrderReturn = {
  id: string;
  kind: "return" | "cancellation";
  lines: LotQuantity[];
  restock: boolean;
  /** After the restocking fee, tax included */
  credit: number;
  restockingFee: number;
  reason: string;
  at: string;
  by: string;
};
export type ChangeOrder = {
  number: number;
  reason: string;
  total: number;
  difference: number;
  signature: {
    signerName: string;
    path: string;
  } | null;
  at: string;
  by: string;
};
export type Order = {
  id: string;
  version: number;
  number: string;
  customerId: string;
  locationId: string;
  salespersonId: string;
  createdAt: string;
  discountPercent: number | null;
  discountAmount: number | null;
  taxRate: number;
  jobSiteAddress: string | null;
  notes: string;
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
  quoteId: string | null;
  fulfillment: Fulfillment;
  timeline: OrderEvent[];
  externalId: string | null;
  lines: OrderLine[];
  /** The days from the order date to the due date */
  paymentTermsDays: number;
  paid: number;
  /** `total` minus the credits in `returns` */
  amountOwed: number;
  paymentStatus: PaymentStatus;
  payments: Payment[];
  paymentRequests: PaymentRequest[];
  deliveries: Delivery[];
  returns: OrderReturn[];
  changeOrders: ChangeOrder[];
};
export type LineInput = {
  id?: string;
  productId?: string | null;
  name?: string;
  kind?: "goods" | "service";
  unit?: "sqft" | "unit";
  wastePercent?: number;
  rooms?: Room[];
  coveragePerBox?: number | null;
  rollWidth?: number | null;
  rollDirection?: ("length" | "width" | null) | null;
  unitPrice?: number;
  listPrice?: number;
  taxable?: boolean;
  requestedQty: number;
};
export type CreateChangeOrderInput = {
  lines: LineInput[];
  discountPercent?: number | null;
  discountAmount?: number | null;
  taxRate?: number;
  jobSiteAddress?: string | null;
  notes?: string;
  occurredAt?: string;
  reason: string;
  signature?: Signature;
  /** The number of change orders that the user saw */
  baseChangeOrderCount?: number;
};
export type CommEntry = {
  id: string;
  version: number;
  customerId: string;
  channel: "email" | "sms" | "call" | "note";
  summary: string;
  deliveryStatus: ("queued" | "sent" | "failed" | "shared" | null) | null;
  at: string;
  by: string | null;
};
export type CreateCommEntryInput = {
  occurredAt?: string;
  id?: string;
  channel?: "email" | "sms" | "call" | "note";
  summary: string;
  /** The message left through the share sheet */
  deliveryStatus?: "shared";
};
export type PickListLine = {
  id: string;
  productId: string | null;
  sku: string | null;
  name: string;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  coveragePerBox: number | null;
  qty: number;
  reservedQty: number;
  pickedQty: number;
  deliveredQty: number;
  returnedQty: number;
  reservations: {
    lot: string | null;
    qty: number;
  }[];
};
export type PickList = {
  id: string;
  version: number;
  number: string;
  locationId: string;
  createdAt: string;
  customerName: string;
  customerPhone: string | null;
  address: string | null;
  fulfillment: Fulfillment;
  timeline: OrderEvent[];
  deliveries: Delivery[];
  lines: PickListLine[];
};
export type PickOrderInput = {
  occurredAt?: string;
  allowNegative?: boolean;
  allowMixedLots?: boolean;
  lines?: {
    lineId: string;
    qty: number;
    /** The `pickedQty` that the user saw */
    basePickedQty?: number;
  }[];
};
export type DeliverOrderInput = {
  occurredAt?: string;
  allowNegative?: boolean;
  allowMixedLots?: boolean;
  id?: string;
  lines?: {
    lineId: string;
    qty: number;
    /** The `deliveredQty` that the user saw */
    baseDeliveredQty?: number;
  }[];
  /** Posts although `baseDeliveredQty` changed or the order was cancelled */
  allowChanged?: boolean;
};
export type ImportField =
  | (
      | "sku"
      | "name"
      | "variant"
      | "price"
      | "pricePerSqft"
      | "pricePerSqyd"
      | "pricePerBox"
      | "cost"
      | "costPerSqft"
      | "costPerSqyd"
      | "costPerBox"
      | "unit"
      | "coveragePerBox"
      | "rollWidth"
      | "openingStock"
      | "openingBoxes"
      | "manufacturer"
      | "collection"
      | "category"
      | "barcode"
      | "spec"
      | "kind"
      | "taxable"
      | "archived"
      | "externalId"
      | "handle"
      | "firstName"
      | "lastName"
      | "company"
      | "email"
      | "phone"
      | "street"
      | "city"
      | "state"
      | "postalCode"
      | "notes"
      | "taxExempt"
      | null
    )
  | null;
export type ImportMapping = {
  sheetName?: string;
  headerRowNumber?: number;
  /** By column index */
  columnFields?: ImportField[];
  encoding?: "windows-1252" | "cp437" | "cp850" | "macintosh" | "utf-8";
  decimalSeparator?: "." | ",";
  repeatEmptyCells?: boolean;
  /** Takes the file’s price as the cost, unless the row has a cost, and marks it up */
  markupPercent?: number;
  defaultManufacturer?: string;
  defaultCategory?: string;
  /** Receives the opening stock. Defaults to the first location */
  locationId?: string;
};
export type ImportTextReading = {
  encoding: "windows-1252" | "cp437" | "cp850" | "macintosh" | "utf-8";
  words: string[];
};
export type ImportRowIssue = {
  rowNumber: number;
  code:
    | "missing_value"
    | "not_a_number"
    | "ambiguous_number"
    | "out_of_range"
    | "too_long"
    | "unknown_value"
    | "invalid_email"
    | "invalid_phone"
    | "scientific_notation"
    | "unreadable_character"
    | "formula_error"
    | "duplicate"
    | "extra_cells"
    | "unit_mismatch"
    | "box_and_roll"
    | "service_with_stock"
    | "unit_locked"
    | "rounded"
    | "stock_kept";
  detail: string;
  /** The SKU or name in the row, or empty */
  rowLabel: string;
  field?: ImportField;
  column?: string;
  value?: string;
  firstRowNumber?: number;
};
export type ImportPreviewRow = {
  rowNumber: number;
  action: "create" | "update" | "unchanged";
  name: string;
  product?: {
    sku: string;
    unit: "sqft" | "unit";
    price: number;
    previousPrice: number | null;
    cost: number | null;
    coveragePerBox: number | null;
    openingStock: number | null;
  };
  customer?: {
    email: string | null;
    phone: string | null;
    address: string | null;
  };
};
export type ImportResult = {
  mapping: ImportMapping;
  /** Empty for a text file */
  sheetNames: string[];
  /** The accented words under each possible encoding, the used one first. Empty when the file is Unicode */
  readings: ImportTextReading[];
  columns: {
    title: string;
    samples: string[];
  }[];
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Repeated headers, group titles and footnotes */
  skippedCount: number;
  errorCount: number;
  noticeCount: number;
  /** The first 1,000 refused rows */
  errors: ImportRowIssue[];
  /** The first 1,000 remarks on accepted rows */
  notices: ImportRowIssue[];
  /** The first 50 rows of each action */
  rows: ImportPreviewRow[];
};
export type ImportProgress = {
  processedCount: number;
  totalCount: number;
};
export type IntegrationKind = "payment" | "pos" | "accounting";
export type Integration = {
  kind: IntegrationKind;
  status: "off" | "connected" | "error";
  url: string | null;
  webhookUrl: string | null;
  lastSyncAt: string | null;
  lastError: string | null;
  lastErrorCode:
    | (
        | "address_refused"
        | "unreachable"
        | "timeout"
        | "unauthorized"
        | "rate_limited"
        | "server_error"
        | "rejected"
        | "redirected"
        | "malformed_response"
        | "invalid_event"
        | null
      )
    | null;
  pendingCount: number;
  failedCount: number;
  syncedCount: number;
};
export type SavedIntegration = {
  kind: IntegrationKind;
  status: "off" | "connected" | "error";
  url: string | null;
  webhookUrl: string | null;
  lastSyncAt: string | null;
  lastError: string | null;
  lastErrorCode:
    | (
        | "address_refused"
        | "unreachable"
        | "timeout"
        | "unauthorized"
        | "rate_limited"
        | "server_error"
        | "rejected"
        | "redirected"
        | "malformed_response"
        | "invalid_event"
        | null
      )
    | null;
  pendingCount: number;
  failedCount: number;
  syncedCount: number;
  webhookSecret?: string;
};
export type SaveIntegrationInput = {
  url?: string | null;
  /** POS and accounting. Omit it to keep the stored key while the origin of `url` is unchanged. */
  apiKey?: string;
  /** Payment. Keeps the current webhook secret instead of issuing one. */
  keepSecret?: boolean;
};
export type SyncLogEntry = {
  id: number;
  resource:
    | "products"
    | "stock"
    | "sales"
    | "customers"
    | "invoices"
    | "credits"
    | "payments"
    | "checkouts"
    | "events";
  label: string;
  status: "pending" | "synced" | "failed";
  error: string | null;
  errorCode:
    | (
        | "address_refused"
        | "unreachable"
        | "timeout"
        | "unauthorized"
        | "rate_limited"
        | "server_error"
        | "rejected"
        | "redirected"
        | "malformed_response"
        | "invalid_event"
        | null
      )
    | null;
  updatedAt: string;
};
export type JobSite = {
  id: string;
  version: number;
  customerId: string;
  address: string;
  rooms: Room[];
};
export type SaveJobSiteInput = {
  address: string;
  rooms?: Room[];
  removedRoomIds?: string[];
};
export type LeadStage =
  | "consultation"
  | "measured"
  | "quoted"
  | "won"
  | "installed"
  | "completed"
  | "lost";
export type Lead = {
  id: string;
  version: number;
  customerId: string;
  locationId: string;
  salespersonId: string;
  stage: LeadStage;
  source: string;
  value: number;
  notes: string;
  lostReason: string | null;
  quoteId: string | null;
  orderId: string | null;
  productId: string | null;
  stageChangedAt: string;
  createdAt: string;
  updatedAt: string;
};
export type CreateLeadInput = {
  source: string;
  value?: number;
  notes?: string;
  occurredAt?: string;
  id?: string;
  customerId: string;
  locationId: string;
};
export type UpdateLeadInput = {
  source?: string;
  value?: number;
  notes?: string;
  base?: {
    [key: string]: unknown | null;
  };
};
export type MoveLeadInput = {
  occurredAt?: string;
  stage: LeadStage;
  lostReason?: string;
};
export type NotificationKind =
  | "jobAssigned"
  | "jobMoved"
  | "jobCancelled"
  | "jobUnassigned"
  | "jobProblem"
  | "quoteViewed"
  | "quoteAccepted"
  | "quoteDeclined"
  | "quoteRevised"
  | "quoteSuperseded"
  | "paymentReceived"
  | "transferArrived"
  | "purchaseOrderArrived"
  | "lowStock"
  | "messageFailed";
export type Notification = {
  id: string;
  version: number;
  userId: string;
  kind: NotificationKind;
  locationId: string | null;
  recordId: string | null;
  details: {
    name?: string;
    number?: string;
    amount?: number;
    start?: string;
    text?: string;
  };
  createdAt: string;
  readAt: string | null;
};
export type ReadNotificationInput = {
  occurredAt?: string;
  includesEarlier?: boolean;
};
export type CreateOrderInput = {
  lines: LineInput[];
  discountPercent?: number | null;
  discountAmount?: number | null;
  taxRate?: number;
  jobSiteAddress?: string | null;
  notes?: string;
  id?: string;
  customerId: string;
  locationId: string;
  occurredAt?: string;
};
export type OrderSummary = {
  id: string;
  number: string;
  customerId: string;
  fulfillment: Fulfillment;
  total: number;
  paid: number;
  paymentStatus: PaymentStatus;
  createdAt: string;
  customerName: string;
};
export type CreatePaymentRequestInput = {
  id?: string;
  amount: number;
  channel: "email" | "sms";
};
export type ResendPaymentRequestInput = {
  channel?: "email" | "sms";
};
export type RecordPaymentInput = {
  occurredAt?: string;
  id?: string;
  amount: number;
  note?: string;
  sendReceipt?: boolean;
  method: "cash" | "check" | "card_terminal" | "financing";
  /** Records money that was taken while the balance was higher */
  allowOverpayment?: boolean;
};
export type RecordRefundInput = {
  occurredAt?: string;
  id?: string;
  amount: number;
  note?: string;
  sendReceipt?: boolean;
};
export type SendReceiptInput = {
  paymentId: string;
};
export type SignedInDevice = {
  id: string;
  deviceName: string;
  lastUsedAt: string;
  isCurrent: boolean;
};
export type PurchaseOrderLine = {
  id: string;
  productId: string;
  qtyOrdered: number;
  qtyReceived: number;
  unitCost?: number | null;
};
export type GoodsReceipt = {
  productId: string;
  qty: number;
  lot: string | null;
  at: string;
  by: string;
};
export type PurchaseOrder = {
  id: string;
  version: number;
  number: string;
  orderId: string | null;
  orderNumber: string | null;
  isOrderCancelled: boolean;
  expectedAt: string | null;
  notes: string;
  createdAt: string;
  createdBy: string;
  sentAt: string | null;
  sentBy: string | null;
  vendorId: string | null;
  locationId: string;
  status: "draft" | "sent" | "partial" | "received" | "cancelled";
  lines: PurchaseOrderLine[];
  receipts: GoodsReceipt[];
  emailedTo?: string | null;
};
export type PurchaseOrderLineInput = {
  id?: string;
  productId: string;
  qtyOrdered: number;
  unitCost?: number | null;
};
export type CreatePurchaseOrderInput = {
  expectedAt?: string | null;
  notes?: string;
  id?: string;
  orderId?: string | null;
  occurredAt?: string;
  vendorId?: string | null;
  locationId: string;
  lines: PurchaseOrderLineInput[];
};
export type UpdatePurchaseOrderInput = {
  expectedAt?: string | null;
  notes?: string;
  vendorId?: string | null;
  lines?: PurchaseOrderLineInput[];
  base?: {
    [key: string]: unknown | null;
  };
};
export type ReceivePurchaseOrderInput = {
  occurredAt?: string;
  /** Also reserves goods that add a dye lot to a line of the order. Without it they are stocked unreserved */
  allowMixedLots?: boolean;
  lines: {
    lineId: string;
    qty: number;
    lot?: string | null;
    baseQtyReceived?: number;
  }[];
  allowOverReceipt?: boolean;
  allowChanged?: boolean;
};
export type QuoteRevision = {
  id: string;
  revision: number;
  total: number;
  authorId: string;
  createdAt: string;
  isSuperseded: boolean;
};
export type QuoteAcceptance = {
  signature: Signature;
  method: "onSite" | "link";
  at: string;
} | null;
export type DocumentLine = {
  id: string;
  productId: string | null;
  sku: string | null;
  name: string;
  kind: "goods" | "service";
  unit: "sqft" | "unit";
  requestedQty: number;
  wastePercent: number;
  rooms: Room[];
  coveragePerBox: number | null;
  rollWidth: number | null;
  rollDirection: ("length" | "width" | null) | null;
  boxes: number | null;
  qty: number;
  unitPrice: number;
  listPrice: number;
  taxable: boolean;
  amount: number;
  cost?: number | null;
};
export type Quote = {
  id: string;
  version: number;
  number: string;
  customerId: string;
  locationId: string;
  salespersonId: string;
  createdAt: string;
  discountPercent: number | null;
  discountAmount: number | null;
  taxRate: number;
  jobSiteAddress: string | null;
  notes: string;
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
  status: "draft" | "sent" | "accepted" | "declined" | "expired" | "converted";
  revision: number;
  revisionId: string;
  revisions: QuoteRevision[];
  expiresAt: string;
  link: string | null;
  sentAt: string | null;
  sentChannel: ("email" | "sms" | "shared" | null) | null;
  viewedAt: string | null;
  acceptance: QuoteAcceptance;
  decline: {
    reason: string;
    at: string;
  } | null;
  lines: DocumentLine[];
};
export type CreateQuoteInput = {
  lines: LineInput[];
  discountPercent?: number | null;
  discountAmount?: number | null;
  taxRate?: number;
  jobSiteAddress?: string | null;
  notes?: string;
  id?: string;
  customerId: string;
  locationId: string;
  occurredAt?: string;
  expiresAt?: string;
};
export type ConvertQuoteInput = {
  occurredAt?: string;
  revisionId?: string;
  revision?: number;
};
export type ReviseQuoteInput = {
  lines: LineInput[];
  discountPercent?: number | null;
  discountAmount?: number | null;
  taxRate?: number;
  jobSiteAddress?: string | null;
  notes?: string;
  revisionId?: string;
  customerId?: string;
  occurredAt?: string;
};
export type QuoteAtRevision = {
  id: string;
  number: string;
  customerId: string;
  locationId: string;
  salespersonId: string;
  createdAt: string;
  discountPercent: number | null;
  discountAmount: number | null;
  taxRate: number;
  jobSiteAddress: string | null;
  notes: string;
  subtotal: number;
  discount: number;
  tax: number;
  total: number;
  status: "draft" | "sent" | "accepted" | "declined" | "expired" | "converted";
  revision: number;
  revisionId: string;
  revisions: QuoteRevision[];
  expiresAt: string;
  link: string | null;
  sentAt: string | null;
  sentChannel: ("email" | "sms" | "shared" | null) | null;
  viewedAt: string | null;
  acceptance: QuoteAcceptance;
  decline: {
    reason: string;
    at: string;
  } | null;
  lines: {
    id: string;
    productId: string | null;
    sku: string | null;
    name: string;
    kind: "goods" | "service";
    unit: "sqft" | "unit";
    requestedQty: number;
    wastePercent: number;
    rooms: Room[];
    coveragePerBox: number | null;
    rollWidth: number | null;
    rollDirection: ("length" | "width" | null) | null;
    boxes: number | null;
    qty: number;
    unitPrice: number;
    listPrice: number;
    taxable: boolean;
    amount: number;
  }[];
};
export type SendQuoteInput = {
  channel: "email" | "sms";
  message?: string;
  /** Answers 409 channel_not_connected instead of marking the quote as shared */
  requireConnected?: boolean;
  contact?: {
    email?: string;
    phone?: string;
  };
};
export type AcceptQuoteInput = {
  occurredAt?: string;
  revisionId?: string;
  revision?: number;
  signature: Signature;
  /** Stores the signature although another revision was accepted or ordered */
  allowSuperseded?: boolean;
};
export type DeclineQuoteInput = {
  occurredAt?: string;
  reason: string;
};
export type ReportFigures = {
  /** Sales, margin, won value, balance, payments, tax or stock at cost. */
  amount: number;
  /** Sales before tax, quoted value, order value or stock at retail; 0 for payments. */
  baseAmount: number;
  recordCount: number;
  /** The margin or the win rate as a fraction; otherwise null. */
  rate: number | null;
};
export type ReportGroup = {
  /** Sales, margin, won value, balance, payments, tax or stock at cost. */
  amount: number;
  /** Sales before tax, quoted value, order value or stock at retail; 0 for payments. */
  baseAmount: number;
  recordCount: number;
  /** The margin or the win rate as a fraction; otherwise null. */
  rate: number | null;
  key: string;
  label: string;
};
export type Report = {
  name:
    | "salesByWeek"
    | "salesBySalesperson"
    | "salesByCategory"
    | "salesByProduct"
    | "margin"
    | "winRate"
    | "receivables"
    | "payments"
    | "tax"
    | "stockValue";
  total: ReportFigures;
  groups: ReportGroup[];
};
export type ReportRecord = {
  key: string;
  type:
    | "order"
    | "changeOrder"
    | "return"
    | "cancellation"
    | "counterSale"
    | "payment"
    | "quote"
    | "product";
  /** The order, quote or product to open; null for a counter sale. */
  id: string | null;
  /** A document number or a SKU. */
  number: string;
  /** A customer or a product. */
  name: string;
  locationName: string;
  date: string | null;
  /** Set in the receivables report. */
  dueDate: string | null;
  outcome: ("won" | "open" | "lost" | null) | null;
  amount: number;
  baseAmount: number;
};
export type PeriodClosing = {
  /** The last date of the closed period. */
  closedThrough: string | null;
};
export type ClosePeriodInput = {
  closedThrough: string;
};
export type ReserveOrderInput = {
  allowPartial?: boolean;
  allowNegative?: boolean;
  allowMixedLots?: boolean;
};
export type ReturnGoodsInput = {
  occurredAt?: string;
  /** `false` writes the goods off. Defaults to `true` */
  restock?: boolean;
  reason?: string;
  id?: string;
  lines: {
    lineId: string;
    qty: number;
    lot?: string | null;
  }[];
  restockingFee?: number;
};
export type CancelOrderInput = {
  occurredAt?: string;
  /** `false` writes the goods off. Defaults to `true` */
  restock?: boolean;
  reason?: string;
  /** The number of deliveries that the user saw */
  baseDeliveryCount?: number;
};
export type Task = {
  id: string;
  version: number;
  title: string;
  locationId: string;
  assigneeId: string | null;
  dueDate: string | null;
  customerId: string | null;
  customerName: string | null;
  orderId: string | null;
  appointmentId: string | null;
  completedAt: string | null;
  archived: boolean;
  createdBy: string;
  createdAt: string;
};
export type CreateTaskInput = {
  title: string;
  assigneeId?: string | null;
  dueDate?: string | null;
  customerId?: string | null;
  orderId?: string | null;
  occurredAt?: string;
  id?: string;
  locationId: string;
  appointmentId?: string | null;
};
export type UpdateTaskInput = {
  title?: string;
  assigneeId?: string | null;
  dueDate?: string | null;
  customerId?: string | null;
  orderId?: string | null;
  archived?: boolean;
  base?: {
    [key: string]: unknown | null;
  };
};
export type LotQty = {
  lot: string | null;
  qty: number;
};
export type TransferLine = {
  id: string;
  productId: string;
  qty: number;
  lot: string | null;
  sentLots: LotQty[];
  qtyReceived: number;
};
export type Transfer = {
  id: string;
  version: number;
  number: string;
  orderId: string | null;
  orderNumber: string | null;
  isOrderCancelled: boolean;
  expectedAt: string | null;
  notes: string;
  createdAt: string;
  createdBy: string;
  sentAt: string | null;
  sentBy: string | null;
  fromLocationId: string;
  toLocationId: string;
  status: "draft" | "sent" | "received" | "cancelled";
  lines: TransferLine[];
  shortReason: string | null;
  receivedAt: string | null;
  receivedBy: string | null;
};
export type TransferLineInput = {
  id?: string;
  productId: string;
  qty: number;
  lot?: string | null;
};
export type CreateTransferInput = {
  expectedAt?: string | null;
  notes?: string;
  id?: string;
  orderId?: string | null;
  occurredAt?: string;
  fromLocationId: string;
  toLocationId: string;
  lines: TransferLineInput[];
};
export type UpdateTransferInput = {
  expectedAt?: string | null;
  notes?: string;
  lines?: TransferLineInput[];
  base?: {
    [key: string]: unknown | null;
  };
};
export type SendTransferInput = {
  allowNegative?: boolean;
};
export type ReceiveTransferInput = {
  occurredAt?: string;
  /** Also reserves goods that add a dye lot to a line of the order. Without it they are stocked unreserved */
  allowMixedLots?: boolean;
  lines?: {
    lineId: string;
    qty: number;
  }[];
  shortReason?: string;
  allowChanged?: boolean;
};
export type Vendor = {
  id: string;
  version: number;
  name: string;
  manufacturers: string[];
  email?: string | null;
  phone?: string | null;
};
export type CreateVendorInput = {
  name: string;
  email?: string | null;
  phone?: string | null;
  manufacturers?: string[];
  id?: string;
};
export type UpdateVendorInput = {
  name?: string;
  email?: string | null;
  phone?: string | null;
  manufacturers?: string[];
  base?: {
    [key: string]: unknown | null;
  };
};
export const {
  useGetHealthQuery,
  useLogInMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  usePullChangesMutation,
  useRegisterBusinessMutation,
  useGetBusinessQuery,
  useUpdateBusinessMutation,
  useSetBusinessLogoMutation,
  useRemoveBusinessLogoMutation,
  useListLocationsQuery,
  useCreateLocationMutation,
  useGetLocationQuery,
  useUpdateLocationMutation,
  useListUsersQuery,
  useGetUserQuery,
  useUpdateUserMutation,
  useListInvitesQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useGetInvitePageQuery,
  usePreviewInviteMutation,
  useAcceptInviteMutation,
  useListProductsQuery,
  useCreateProductMutation,
  useGetProductQuery,
  useUpdateProductMutation,
  useAddProductImageMutation,
  useRemoveProductImageMutation,
  useGetImageQuery,
  useGetStockedProductQuery,
  useListStockLevelsQuery,
  useListStockMovementsQuery,
  useAdjustStockMutation,
  useCountStockMutation,
  useSetReorderPointMutation,
  useListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  useListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useCancelAppointmentMutation,
  useStartJobMutation,
  useCompleteJobMutation,
  useReportJobProblemMutation,
  useAddJobNoteMutation,
  useAddJobPhotoMutation,
  useSignOffJobMutation,
  useCreateChangeOrderMutation,
  useGetPaymentPageQuery,
  useStartCheckoutMutation,
  useReceivePaymentEventMutation,
  useListCommEntriesQuery,
  useCreateCommEntryMutation,
  useExportProductsQuery,
  useExportStockQuery,
  useExportCustomersQuery,
  useExportInvoicesQuery,
  useExportPaymentsQuery,
  useExportReportQuery,
  useListPickListsQuery,
  useGetPickListQuery,
  usePickOrderMutation,
  useDeliverOrderMutation,
  useImportProductsMutation,
  useImportCustomersMutation,
  useGetImportProgressQuery,
  useListIntegrationsQuery,
  useSaveIntegrationMutation,
  useDisconnectIntegrationMutation,
  useTestIntegrationMutation,
  useSyncIntegrationMutation,
  useListSyncLogQuery,
  useRetrySyncRecordsMutation,
  useSaveJobSiteMutation,
  useListLeadsQuery,
  useCreateLeadMutation,
  useGetLeadQuery,
  useUpdateLeadMutation,
  useMoveLeadMutation,
  useListNotificationsQuery,
  useGetNotificationQuery,
  useReadNotificationMutation,
  useSavePushTokenMutation,
  useListOrdersQuery,
  useCreateOrderMutation,
  useListOrderSummariesQuery,
  useGetOrderQuery,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetPasswordResetPageQuery,
  useCreatePasswordResetLinkMutation,
  useCreatePaymentRequestMutation,
  useResendPaymentRequestMutation,
  useWithdrawPaymentRequestMutation,
  useRecordPaymentMutation,
  useRecordRefundMutation,
  useSendReceiptMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useListSignedInDevicesQuery,
  useSignOutDeviceMutation,
  useListPurchaseOrdersQuery,
  useCreatePurchaseOrderMutation,
  useGetPurchaseOrderQuery,
  useUpdatePurchaseOrderMutation,
  useSendPurchaseOrderMutation,
  useReceivePurchaseOrderMutation,
  useCancelPurchaseOrderMutation,
  useClosePurchaseOrderMutation,
  useGetQuotePageQuery,
  useMarkQuoteViewedMutation,
  useAcceptQuoteByLinkMutation,
  useDeclineQuoteByLinkMutation,
  useListQuotesQuery,
  useCreateQuoteMutation,
  useGetQuoteQuery,
  useConvertQuoteMutation,
  useDuplicateQuoteMutation,
  useReviseQuoteMutation,
  useGetQuoteRevisionQuery,
  useActivateQuoteLinkMutation,
  useSendQuoteMutation,
  useAcceptQuoteMutation,
  useDeclineQuoteMutation,
  useGetReportQuery,
  useListReportRecordsQuery,
  useGetPeriodClosingQuery,
  useClosePeriodMutation,
  useReserveOrderMutation,
  useReturnGoodsMutation,
  useCancelOrderMutation,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useCompleteTaskMutation,
  useReopenTaskMutation,
  useListTransfersQuery,
  useCreateTransferMutation,
  useGetTransferQuery,
  useUpdateTransferMutation,
  useSendTransferMutation,
  useReceiveTransferMutation,
  useCancelTransferMutation,
  useListVendorsQuery,
  useCreateVendorMutation,
  useGetVendorQuery,
  useUpdateVendorMutation,
} = injectedRtkApi;
