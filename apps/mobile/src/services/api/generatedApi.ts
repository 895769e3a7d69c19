import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages`,
        params: {
          before: queryArg.before,
        },
      }),
    }),
    sendText: build.mutation<SendTextApiResponse, SendTextApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages`,
        method: 'POST',
        body: queryArg.sendTextRequest,
      }),
    }),
    listNewerMessages: build.query<ListNewerMessagesApiResponse, ListNewerMessagesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages/newer`,
        params: {
          after: queryArg.after,
        },
      }),
    }),
    searchMessages: build.query<SearchMessagesApiResponse, SearchMessagesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages/search`,
        params: {
          query: queryArg.query,
          before: queryArg.before,
        },
      }),
    }),
    sendPhoto: build.mutation<SendPhotoApiResponse, SendPhotoApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages/photo`,
        method: 'POST',
        body: queryArg.sendPhotoRequest,
      }),
    }),
    setReaction: build.mutation<SetReactionApiResponse, SetReactionApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages/${encodeURIComponent(String(queryArg.messageId))}/reaction`,
        method: 'PUT',
        body: queryArg.setReactionRequest,
      }),
    }),
    deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages/${encodeURIComponent(String(queryArg.messageId))}`,
        method: 'DELETE',
      }),
    }),
    listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/changes`,
        params: {
          after: queryArg.after,
        },
      }),
    }),
    listRestaurants: build.query<ListRestaurantsApiResponse, ListRestaurantsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants`,
      }),
    }),
    saveRestaurant: build.mutation<SaveRestaurantApiResponse, SaveRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants`,
        method: 'POST',
        body: queryArg.saveRestaurantRequest,
      }),
    }),
    listRatings: build.query<ListRatingsApiResponse, ListRatingsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/ratings`,
        params: {
          digest: queryArg.digest,
        },
      }),
    }),
    listRemovedRestaurants: build.query<
      ListRemovedRestaurantsApiResponse,
      ListRemovedRestaurantsApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/removed`,
      }),
    }),
    updateRestaurant: build.mutation<UpdateRestaurantApiResponse, UpdateRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}`,
        method: 'PATCH',
        body: queryArg.updateRestaurantRequest,
      }),
    }),
    removeRestaurant: build.mutation<RemoveRestaurantApiResponse, RemoveRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}`,
        method: 'DELETE',
      }),
    }),
    restoreRestaurant: build.mutation<RestoreRestaurantApiResponse, RestoreRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/restore`,
        method: 'POST',
      }),
    }),
    setNote: build.mutation<SetNoteApiResponse, SetNoteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/note`,
        method: 'PUT',
        body: queryArg.setNoteRequest,
      }),
    }),
    updateFacts: build.mutation<UpdateFactsApiResponse, UpdateFactsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/facts`,
        method: 'PATCH',
        body: queryArg.updateFactsRequest,
      }),
    }),
    listSavedPlaces: build.query<ListSavedPlacesApiResponse, ListSavedPlacesApiArg>({
      query: () => ({ url: `/saved-places` }),
    }),
    previewImport: build.mutation<PreviewImportApiResponse, PreviewImportApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/imports/preview`,
        method: 'POST',
        body: queryArg.bodyPreviewImport,
      }),
    }),
    saveImport: build.mutation<SaveImportApiResponse, SaveImportApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/imports`,
        method: 'POST',
        body: queryArg.saveImportRequest,
      }),
    }),
    copyRestaurants: build.mutation<CopyRestaurantsApiResponse, CopyRestaurantsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/imports/copy`,
        method: 'POST',
        body: queryArg.copyRestaurantsRequest,
      }),
    }),
    undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/imports/${encodeURIComponent(String(queryArg.importId))}`,
        method: 'DELETE',
      }),
    }),
    exportRestaurants: build.query<ExportRestaurantsApiResponse, ExportRestaurantsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/export`,
        params: {
          format: queryArg.format,
        },
      }),
    }),
    listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
      query: () => ({ url: `/groups` }),
    }),
    createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
      query: (queryArg) => ({ url: `/groups`, method: 'POST', body: queryArg.createGroupRequest }),
    }),
    updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'PATCH',
        body: queryArg.updateGroupRequest,
      }),
    }),
    deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'DELETE',
      }),
    }),
    transferOwnership: build.mutation<TransferOwnershipApiResponse, TransferOwnershipApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/owner`,
        method: 'PUT',
        body: queryArg.transferOwnershipRequest,
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
      }),
    }),
    muteGroup: build.mutation<MuteGroupApiResponse, MuteGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/mute`,
        method: 'PUT',
        body: queryArg.muteGroupRequest,
      }),
    }),
    unmuteGroup: build.mutation<UnmuteGroupApiResponse, UnmuteGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/mute`,
        method: 'DELETE',
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
        method: 'DELETE',
      }),
    }),
    searchGroups: build.query<SearchGroupsApiResponse, SearchGroupsApiArg>({
      query: (queryArg) => ({
        url: `/group-search`,
        params: {
          cityId: queryArg.cityId,
          query: queryArg.query,
        },
      }),
    }),
    getInvitedGroup: build.query<GetInvitedGroupApiResponse, GetInvitedGroupApiArg>({
      query: (queryArg) => ({ url: `/invites/${encodeURIComponent(String(queryArg.code))}` }),
    }),
    getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/invite`,
      }),
    }),
    regenerateInvite: build.mutation<RegenerateInviteApiResponse, RegenerateInviteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/invite`,
        method: 'POST',
      }),
    }),
    createJoinRequest: build.mutation<CreateJoinRequestApiResponse, CreateJoinRequestApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-request`,
        method: 'POST',
        body: queryArg.createJoinRequestRequest,
      }),
    }),
    cancelJoinRequest: build.mutation<CancelJoinRequestApiResponse, CancelJoinRequestApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-request`,
        method: 'DELETE',
      }),
    }),
    listJoinRequests: build.query<ListJoinRequestsApiResponse, ListJoinRequestsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests`,
      }),
    }),
    approveJoinRequests: build.mutation<ApproveJoinRequestsApiResponse, ApproveJoinRequestsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests/approve`,
        method: 'POST',
        body: queryArg.approveJoinRequestsRequest,
      }),
    }),
    approveJoinRequest: build.mutation<ApproveJoinRequestApiResponse, ApproveJoinRequestApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests/${encodeURIComponent(String(queryArg.requestId))}/approve`,
        method: 'POST',
      }),
    }),
    rejectJoinRequest: build.mutation<RejectJoinRequestApiResponse, RejectJoinRequestApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests/${encodeURIComponent(String(queryArg.requestId))}/reject`,
        method: 'POST',
      }),
    }),
    listJoinNotices: build.query<ListJoinNoticesApiResponse, ListJoinNoticesApiArg>({
      query: () => ({ url: `/join-notices` }),
    }),
    dismissJoinNotice: build.mutation<DismissJoinNoticeApiResponse, DismissJoinNoticeApiArg>({
      query: (queryArg) => ({
        url: `/join-notices/${encodeURIComponent(String(queryArg.noticeId))}`,
        method: 'DELETE',
      }),
    }),
    createGuestLink: build.mutation<CreateGuestLinkApiResponse, CreateGuestLinkApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meals/${encodeURIComponent(String(queryArg.mealId))}/guest-link`,
        method: 'PUT',
        body: queryArg.createGuestLinkRequest,
      }),
    }),
    revokeGuestLinks: build.mutation<RevokeGuestLinksApiResponse, RevokeGuestLinksApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meals/${encodeURIComponent(String(queryArg.mealId))}/guest-link`,
        method: 'DELETE',
      }),
    }),
    listGuests: build.query<ListGuestsApiResponse, ListGuestsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meals/${encodeURIComponent(String(queryArg.mealId))}/guests`,
      }),
    }),
    removeGuest: build.mutation<RemoveGuestApiResponse, RemoveGuestApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meals/${encodeURIComponent(String(queryArg.mealId))}/guests/${encodeURIComponent(String(queryArg.guestId))}`,
        method: 'DELETE',
      }),
    }),
    getGuestLinkTarget: build.query<GetGuestLinkTargetApiResponse, GetGuestLinkTargetApiArg>({
      query: (queryArg) => ({ url: `/guest-links/${encodeURIComponent(String(queryArg.token))}` }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/places`,
        headers: {
          'Coarse-Position': queryArg['Coarse-Position'],
        },
        params: {
          query: queryArg.query,
          offset: queryArg.offset,
        },
      }),
    }),
    resolveLink: build.query<ResolveLinkApiResponse, ResolveLinkApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/places/resolve-link`,
        method: 'POST',
        body: queryArg.resolveLinkRequest,
      }),
    }),
    draftPlace: build.query<DraftPlaceApiResponse, DraftPlaceApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/places/draft`,
        method: 'POST',
        body: queryArg.resolveLinkRequest,
      }),
    }),
    listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/reviews`,
      }),
    }),
    setReview: build.mutation<SetReviewApiResponse, SetReviewApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/review`,
        method: 'PUT',
        body: queryArg.setReviewRequest,
      }),
    }),
    deleteReview: build.mutation<DeleteReviewApiResponse, DeleteReviewApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/review`,
        method: 'DELETE',
      }),
    }),
    removeReview: build.mutation<RemoveReviewApiResponse, RemoveReviewApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/reviews/${encodeURIComponent(String(queryArg.handle))}`,
        method: 'DELETE',
      }),
    }),
    listHistory: build.query<ListHistoryApiResponse, ListHistoryApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/history`,
        params: {
          before: queryArg.before,
        },
      }),
    }),
    listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/visits`,
      }),
    }),
    recordVisit: build.mutation<RecordVisitApiResponse, RecordVisitApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/visits/${encodeURIComponent(String(queryArg.visitedOn))}`,
        method: 'PUT',
        params: {
          recordingId: queryArg.recordingId,
          choiceMethod: queryArg.choiceMethod,
        },
      }),
    }),
    deleteVisit: build.mutation<DeleteVisitApiResponse, DeleteVisitApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/visits/${encodeURIComponent(String(queryArg.visitedOn))}`,
        method: 'DELETE',
        params: {
          recordingId: queryArg.recordingId,
        },
      }),
    }),
    editAttendees: build.mutation<EditAttendeesApiResponse, EditAttendeesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/visits/${encodeURIComponent(String(queryArg.visitedOn))}/attendees`,
        method: 'PATCH',
        body: queryArg.editAttendeesRequest,
      }),
    }),
    pickRestaurant: build.mutation<PickRestaurantApiResponse, PickRestaurantApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/picks`,
        method: 'POST',
        body: queryArg.pickRequest,
      }),
    }),
    createPoll: build.mutation<CreatePollApiResponse, CreatePollApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls`,
        method: 'POST',
        body: queryArg.createPollRequest,
      }),
    }),
    getPoll: build.query<GetPollApiResponse, GetPollApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls/${encodeURIComponent(String(queryArg.pollId))}`,
      }),
    }),
    setVotes: build.mutation<SetVotesApiResponse, SetVotesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls/${encodeURIComponent(String(queryArg.pollId))}/votes`,
        method: 'PUT',
        body: queryArg.setVotesRequest,
      }),
    }),
    setVeto: build.mutation<SetVetoApiResponse, SetVetoApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls/${encodeURIComponent(String(queryArg.pollId))}/veto`,
        method: 'PUT',
        body: queryArg.setVetoRequest,
      }),
    }),
    closePoll: build.mutation<ClosePollApiResponse, ClosePollApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls/${encodeURIComponent(String(queryArg.pollId))}/close`,
        method: 'POST',
      }),
    }),
    createPlan: build.mutation<CreatePlanApiResponse, CreatePlanApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans`,
        method: 'POST',
        body: queryArg.createPlanRequest,
      }),
    }),
    getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}`,
      }),
    }),
    updatePlan: build.mutation<UpdatePlanApiResponse, UpdatePlanApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'PATCH',
        body: queryArg.updatePlanRequest,
      }),
    }),
    setRsvp: build.mutation<SetRsvpApiResponse, SetRsvpApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}/rsvp`,
        method: 'PUT',
        body: queryArg.setRsvpRequest,
      }),
    }),
    recordOutcome: build.mutation<RecordOutcomeApiResponse, RecordOutcomeApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}/outcome`,
        method: 'PUT',
        body: queryArg.recordOutcomeRequest,
      }),
    }),
    exportPlan: build.query<ExportPlanApiResponse, ExportPlanApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}/calendar`,
        params: {
          language: queryArg.language,
        },
      }),
    }),
    cancelPlan: build.mutation<CancelPlanApiResponse, CancelPlanApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/plans/${encodeURIComponent(String(queryArg.planId))}/cancel`,
        method: 'POST',
      }),
    }),
    saveFilter: build.mutation<SaveFilterApiResponse, SaveFilterApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/filters/${encodeURIComponent(String(queryArg.filterId))}`,
        method: 'PUT',
        body: queryArg.saveFilterRequest,
      }),
    }),
    deleteFilter: build.mutation<DeleteFilterApiResponse, DeleteFilterApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/filters/${encodeURIComponent(String(queryArg.filterId))}`,
        method: 'DELETE',
      }),
    }),
    saveRoutine: build.mutation<SaveRoutineApiResponse, SaveRoutineApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/routines/${encodeURIComponent(String(queryArg.routineId))}`,
        method: 'PUT',
        body: queryArg.saveRoutineRequest,
      }),
    }),
    deleteRoutine: build.mutation<DeleteRoutineApiResponse, DeleteRoutineApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/routines/${encodeURIComponent(String(queryArg.routineId))}`,
        method: 'DELETE',
      }),
    }),
    setRoutinePaused: build.mutation<SetRoutinePausedApiResponse, SetRoutinePausedApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/routines/${encodeURIComponent(String(queryArg.routineId))}/pause`,
        method: 'PUT',
        body: queryArg.setPausedRequest,
      }),
    }),
    setRoutineSkipped: build.mutation<SetRoutineSkippedApiResponse, SetRoutineSkippedApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/routines/${encodeURIComponent(String(queryArg.routineId))}/skips/${encodeURIComponent(String(queryArg.runDate))}`,
        method: 'PUT',
        body: queryArg.setSkippedRequest,
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/photos`,
        method: 'POST',
        body: queryArg.bodyUploadPhoto,
      }),
    }),
    getPhotoAccess: build.query<GetPhotoAccessApiResponse, GetPhotoAccessApiArg>({
      query: () => ({ url: `/photo-access` }),
    }),
    downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.photoKey))}`,
        params: {
          signature: queryArg.signature,
          size: queryArg.size,
        },
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: () => ({ url: `/account/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/account/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/account/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    listFormerReviews: build.query<ListFormerReviewsApiResponse, ListFormerReviewsApiArg>({
      query: () => ({ url: `/account/reviews` }),
    }),
    deleteFormerReview: build.mutation<DeleteFormerReviewApiResponse, DeleteFormerReviewApiArg>({
      query: (queryArg) => ({
        url: `/account/reviews/${encodeURIComponent(String(queryArg.restaurantId))}`,
        method: 'DELETE',
      }),
    }),
    listBarredUsers: build.query<ListBarredUsersApiResponse, ListBarredUsersApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bars`,
      }),
    }),
    barUser: build.mutation<BarUserApiResponse, BarUserApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bars/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unbarUser: build.mutation<UnbarUserApiResponse, UnbarUserApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bars/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/reports`,
        method: 'POST',
        body: queryArg.createReportRequest,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/photos/${encodeURIComponent(String(queryArg.photoKey))}`,
        method: 'DELETE',
      }),
    }),
    listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/photos`,
      }),
    }),
    addPhotos: build.mutation<AddPhotosApiResponse, AddPhotosApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/photos`,
        method: 'POST',
        body: queryArg.addPhotosRequest,
      }),
    }),
    detachPhoto: build.mutation<DetachPhotoApiResponse, DetachPhotoApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/photos/${encodeURIComponent(String(queryArg.photoKey))}`,
        method: 'DELETE',
      }),
    }),
    setCover: build.mutation<SetCoverApiResponse, SetCoverApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/cover`,
        method: 'PUT',
        body: queryArg.setCoverRequest,
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/device`,
        method: 'PUT',
        body: queryArg.registerDeviceRequest,
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: () => ({ url: `/notifications` }),
    }),
    acknowledgeNotifications: build.mutation<
      AcknowledgeNotificationsApiResponse,
      AcknowledgeNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/acknowledgements`,
        method: 'POST',
        body: queryArg.acknowledgeNotificationsRequest,
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/socket` }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpRequest }),
    }),
    resendVerification: build.mutation<ResendVerificationApiResponse, ResendVerificationApiArg>({
      query: (queryArg) => ({ url: `/auth/resend`, method: 'POST', body: queryArg.mailRequest }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot-password`,
        method: 'POST',
        body: queryArg.mailRequest,
      }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginRequest }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    logOutOtherDevices: build.mutation<LogOutOtherDevicesApiResponse, LogOutOtherDevicesApiArg>({
      query: () => ({ url: `/account/other-sessions`, method: 'DELETE' }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/account/password`,
        method: 'PUT',
        body: queryArg.changePasswordRequest,
      }),
    }),
    requestEmailChange: build.mutation<RequestEmailChangeApiResponse, RequestEmailChangeApiArg>({
      query: (queryArg) => ({
        url: `/account/pending-email`,
        method: 'PUT',
        body: queryArg.changeEmailRequest,
      }),
    }),
    cancelEmailChange: build.mutation<CancelEmailChangeApiResponse, CancelEmailChangeApiArg>({
      query: () => ({ url: `/account/pending-email`, method: 'DELETE' }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/account` }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({
        url: `/account`,
        method: 'PATCH',
        body: queryArg.updateAccountRequest,
      }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/account/export` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/account/deletion`,
        method: 'POST',
        body: queryArg.deleteAccountRequest,
      }),
    }),
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: (queryArg) => ({
        url: `/cities`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    findNearestCity: build.mutation<FindNearestCityApiResponse, FindNearestCityApiArg>({
      query: (queryArg) => ({ url: `/cities/nearest`, method: 'POST', body: queryArg.coordinate }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessageWindowResponse;
export type ListMessagesApiArg = {
  groupId: string;
  before?: string | null;
};
export type SendTextApiResponse = /** status 200 Successful Response */ MessageResponse;
export type SendTextApiArg = {
  groupId: string;
  sendTextRequest: SendTextRequest;
};
export type ListNewerMessagesApiResponse =
  /** status 200 Successful Response */ NewerMessagesResponse;
export type ListNewerMessagesApiArg = {
  groupId: string;
  after: number;
};
export type SearchMessagesApiResponse = /** status 200 Successful Response */ MessageSearchResponse;
export type SearchMessagesApiArg = {
  groupId: string;
  query: string;
  before?: number | null;
};
export type SendPhotoApiResponse = /** status 200 Successful Response */ MessageResponse;
export type SendPhotoApiArg = {
  groupId: string;
  sendPhotoRequest: SendPhotoRequest;
};
export type SetReactionApiResponse = /** status 200 Successful Response */ MessageResponse;
export type SetReactionApiArg = {
  messageId: string;
  groupId: string;
  setReactionRequest: SetReactionRequest;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  messageId: string;
  groupId: string;
};
export type ListChangesApiResponse = /** status 200 Successful Response */ ChangesResponse;
export type ListChangesApiArg = {
  groupId: string;
  after: number;
};
export type ListRestaurantsApiResponse = /** status 200 Successful Response */ RestaurantResponse[];
export type ListRestaurantsApiArg = {
  groupId: string;
};
export type SaveRestaurantApiResponse = /** status 201 Successful Response */ RestaurantResponse;
export type SaveRestaurantApiArg = {
  groupId: string;
  saveRestaurantRequest: SaveRestaurantRequest;
};
export type ListRatingsApiResponse = /** status 200 Successful Response */ RatingsResponse;
export type ListRatingsApiArg = {
  groupId: string;
  digest?: string | null;
};
export type ListRemovedRestaurantsApiResponse =
  /** status 200 Successful Response */ RemovedRestaurantResponse[];
export type ListRemovedRestaurantsApiArg = {
  groupId: string;
};
export type UpdateRestaurantApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type UpdateRestaurantApiArg = {
  restaurantId: string;
  groupId: string;
  updateRestaurantRequest: UpdateRestaurantRequest;
};
export type RemoveRestaurantApiResponse = unknown;
export type RemoveRestaurantApiArg = {
  restaurantId: string;
  groupId: string;
};
export type RestoreRestaurantApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type RestoreRestaurantApiArg = {
  restaurantId: string;
  groupId: string;
};
export type SetNoteApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type SetNoteApiArg = {
  restaurantId: string;
  groupId: string;
  setNoteRequest: SetNoteRequest;
};
export type UpdateFactsApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type UpdateFactsApiArg = {
  restaurantId: string;
  groupId: string;
  updateFactsRequest: UpdateFactsRequest;
};
export type ListSavedPlacesApiResponse = /** status 200 Successful Response */ SavedPlacesResponse;
export type ListSavedPlacesApiArg = void;
export type PreviewImportApiResponse = /** status 200 Successful Response */ ImportPreviewResponse;
export type PreviewImportApiArg = {
  groupId: string;
  bodyPreviewImport: BodyPreviewImport;
};
export type SaveImportApiResponse = /** status 200 Successful Response */ ImportResponse;
export type SaveImportApiArg = {
  groupId: string;
  saveImportRequest: SaveImportRequest;
};
export type CopyRestaurantsApiResponse = /** status 200 Successful Response */ ImportResponse;
export type CopyRestaurantsApiArg = {
  groupId: string;
  copyRestaurantsRequest: CopyRestaurantsRequest;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  importId: string;
  groupId: string;
};
export type ExportRestaurantsApiResponse = /** status 200 Successful Response */ string;
export type ExportRestaurantsApiArg = {
  groupId: string;
  format?: ExportFormat;
};
export type ListGroupsApiResponse = /** status 200 Successful Response */ GroupListResponse;
export type ListGroupsApiArg = void;
export type CreateGroupApiResponse = /** status 201 Successful Response */ GroupResponse;
export type CreateGroupApiArg = {
  createGroupRequest: CreateGroupRequest;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ GroupResponse;
export type UpdateGroupApiArg = {
  groupId: string;
  updateGroupRequest: UpdateGroupRequest;
};
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  groupId: string;
};
export type TransferOwnershipApiResponse = unknown;
export type TransferOwnershipApiArg = {
  groupId: string;
  transferOwnershipRequest: TransferOwnershipRequest;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ MemberResponse[];
export type ListMembersApiArg = {
  groupId: string;
};
export type MuteGroupApiResponse = unknown;
export type MuteGroupApiArg = {
  groupId: string;
  muteGroupRequest: MuteGroupRequest;
};
export type UnmuteGroupApiResponse = unknown;
export type UnmuteGroupApiArg = {
  groupId: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  userId: string;
  groupId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
};
export type SearchGroupsApiResponse = /** status 200 Successful Response */ GroupSearchResponse;
export type SearchGroupsApiArg = {
  cityId: string;
  query: string;
};
export type GetInvitedGroupApiResponse = /** status 200 Successful Response */ GroupPreviewResponse;
export type GetInvitedGroupApiArg = {
  code: string;
};
export type GetInviteApiResponse = /** status 200 Successful Response */ InviteResponse;
export type GetInviteApiArg = {
  groupId: string;
};
export type RegenerateInviteApiResponse = /** status 200 Successful Response */ InviteResponse;
export type RegenerateInviteApiArg = {
  groupId: string;
};
export type CreateJoinRequestApiResponse = unknown;
export type CreateJoinRequestApiArg = {
  groupId: string;
  createJoinRequestRequest: CreateJoinRequestRequest;
};
export type CancelJoinRequestApiResponse = unknown;
export type CancelJoinRequestApiArg = {
  groupId: string;
};
export type ListJoinRequestsApiResponse =
  /** status 200 Successful Response */ JoinRequestResponse[];
export type ListJoinRequestsApiArg = {
  groupId: string;
};
export type ApproveJoinRequestsApiResponse = unknown;
export type ApproveJoinRequestsApiArg = {
  groupId: string;
  approveJoinRequestsRequest: ApproveJoinRequestsRequest;
};
export type ApproveJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiArg = {
  requestId: string;
  groupId: string;
};
export type RejectJoinRequestApiResponse = unknown;
export type RejectJoinRequestApiArg = {
  requestId: string;
  groupId: string;
};
export type ListJoinNoticesApiResponse = /** status 200 Successful Response */ JoinNoticeResponse[];
export type ListJoinNoticesApiArg = void;
export type DismissJoinNoticeApiResponse = unknown;
export type DismissJoinNoticeApiArg = {
  noticeId: string;
};
export type CreateGuestLinkApiResponse = /** status 200 Successful Response */ GuestLinkResponse;
export type CreateGuestLinkApiArg = {
  /** The id of a plan or of a poll. */
  mealId: string;
  groupId: string;
  createGuestLinkRequest: CreateGuestLinkRequest;
};
export type RevokeGuestLinksApiResponse = unknown;
export type RevokeGuestLinksApiArg = {
  /** The id of a plan or of a poll. */
  mealId: string;
  groupId: string;
};
export type ListGuestsApiResponse = /** status 200 Successful Response */ GuestListResponse;
export type ListGuestsApiArg = {
  /** The id of a plan or of a poll. */
  mealId: string;
  groupId: string;
};
export type RemoveGuestApiResponse = unknown;
export type RemoveGuestApiArg = {
  /** The id of a plan or of a poll. */
  mealId: string;
  guestId: string;
  groupId: string;
};
export type GetGuestLinkTargetApiResponse =
  /** status 200 Successful Response */ GuestLinkTargetResponse;
export type GetGuestLinkTargetApiArg = {
  token: string;
};
export type SearchPlacesApiResponse = /** status 200 Successful Response */ PlaceSearchResponse;
export type SearchPlacesApiArg = {
  groupId: string;
  query: string;
  offset?: number;
  /** `lat,lng` with at most two decimals. Access logs record URLs, not headers. */
  'Coarse-Position'?: string | null;
};
export type ResolveLinkApiResponse = /** status 200 Successful Response */ ResolvedPlace;
export type ResolveLinkApiArg = {
  groupId: string;
  resolveLinkRequest: ResolveLinkRequest;
};
export type DraftPlaceApiResponse = /** status 200 Successful Response */ PlaceDraftResponse;
export type DraftPlaceApiArg = {
  groupId: string;
  resolveLinkRequest: ResolveLinkRequest;
};
export type ListReviewsApiResponse = /** status 200 Successful Response */ ReviewListResponse;
export type ListReviewsApiArg = {
  restaurantId: string;
  groupId: string;
};
export type SetReviewApiResponse = unknown;
export type SetReviewApiArg = {
  restaurantId: string;
  groupId: string;
  setReviewRequest: SetReviewRequest;
};
export type DeleteReviewApiResponse = unknown;
export type DeleteReviewApiArg = {
  restaurantId: string;
  groupId: string;
};
export type RemoveReviewApiResponse = unknown;
export type RemoveReviewApiArg = {
  restaurantId: string;
  handle: string;
  groupId: string;
};
export type ListHistoryApiResponse = /** status 200 Successful Response */ HistoryResponse;
export type ListHistoryApiArg = {
  groupId: string;
  before?: string | null;
};
export type ListVisitsApiResponse = /** status 200 Successful Response */ string[];
export type ListVisitsApiArg = {
  restaurantId: string;
  groupId: string;
};
export type RecordVisitApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type RecordVisitApiArg = {
  restaurantId: string;
  visitedOn: string;
  groupId: string;
  recordingId?: string | null;
  choiceMethod?: ChoiceMethod | null;
};
export type DeleteVisitApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type DeleteVisitApiArg = {
  restaurantId: string;
  visitedOn: string;
  groupId: string;
  recordingId?: string | null;
};
export type EditAttendeesApiResponse = unknown;
export type EditAttendeesApiArg = {
  restaurantId: string;
  visitedOn: string;
  groupId: string;
  editAttendeesRequest: EditAttendeesRequest;
};
export type PickRestaurantApiResponse = /** status 200 Successful Response */ MessageResponse;
export type PickRestaurantApiArg = {
  groupId: string;
  pickRequest: PickRequest;
};
export type CreatePollApiResponse = /** status 200 Successful Response */ MessageResponse;
export type CreatePollApiArg = {
  groupId: string;
  createPollRequest: CreatePollRequest;
};
export type GetPollApiResponse = /** status 200 Successful Response */ PollResponse;
export type GetPollApiArg = {
  pollId: string;
  groupId: string;
};
export type SetVotesApiResponse = /** status 200 Successful Response */ PollResponse;
export type SetVotesApiArg = {
  pollId: string;
  groupId: string;
  setVotesRequest: SetVotesRequest;
};
export type SetVetoApiResponse = /** status 200 Successful Response */ PollResponse;
export type SetVetoApiArg = {
  pollId: string;
  groupId: string;
  setVetoRequest: SetVetoRequest;
};
export type ClosePollApiResponse = /** status 200 Successful Response */ PollResponse;
export type ClosePollApiArg = {
  pollId: string;
  groupId: string;
};
export type CreatePlanApiResponse = /** status 200 Successful Response */ PlanResponse;
export type CreatePlanApiArg = {
  groupId: string;
  createPlanRequest: CreatePlanRequest;
};
export type GetPlanApiResponse = /** status 200 Successful Response */ PlanResponse;
export type GetPlanApiArg = {
  planId: string;
  groupId: string;
};
export type UpdatePlanApiResponse = /** status 200 Successful Response */ PlanResponse;
export type UpdatePlanApiArg = {
  planId: string;
  groupId: string;
  updatePlanRequest: UpdatePlanRequest;
};
export type SetRsvpApiResponse = /** status 200 Successful Response */ PlanResponse;
export type SetRsvpApiArg = {
  planId: string;
  groupId: string;
  setRsvpRequest: SetRsvpRequest;
};
export type RecordOutcomeApiResponse = /** status 200 Successful Response */ PlanResponse;
export type RecordOutcomeApiArg = {
  planId: string;
  groupId: string;
  recordOutcomeRequest: RecordOutcomeRequest;
};
export type ExportPlanApiResponse = /** status 200 Successful Response */ string;
export type ExportPlanApiArg = {
  planId: string;
  groupId: string;
  language?: Language;
};
export type CancelPlanApiResponse = /** status 200 Successful Response */ PlanResponse;
export type CancelPlanApiArg = {
  planId: string;
  groupId: string;
};
export type SaveFilterApiResponse = /** status 200 Successful Response */ SavedFilterResponse;
export type SaveFilterApiArg = {
  filterId: string;
  groupId: string;
  saveFilterRequest: SaveFilterRequest;
};
export type DeleteFilterApiResponse = unknown;
export type DeleteFilterApiArg = {
  filterId: string;
  groupId: string;
};
export type SaveRoutineApiResponse = /** status 200 Successful Response */ RoutineResponse;
export type SaveRoutineApiArg = {
  routineId: string;
  groupId: string;
  saveRoutineRequest: SaveRoutineRequest;
};
export type DeleteRoutineApiResponse = unknown;
export type DeleteRoutineApiArg = {
  routineId: string;
  groupId: string;
};
export type SetRoutinePausedApiResponse = /** status 200 Successful Response */ RoutineResponse;
export type SetRoutinePausedApiArg = {
  routineId: string;
  groupId: string;
  setPausedRequest: SetPausedRequest;
};
export type SetRoutineSkippedApiResponse = /** status 200 Successful Response */ RoutineResponse;
export type SetRoutineSkippedApiArg = {
  routineId: string;
  runDate: string;
  groupId: string;
  setSkippedRequest: SetSkippedRequest;
};
export type UploadPhotoApiResponse = /** status 201 Successful Response */ MessagePhoto;
export type UploadPhotoApiArg = {
  groupId: string;
  bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoAccessApiResponse = /** status 200 Successful Response */ PhotoAccessResponse;
export type GetPhotoAccessApiArg = void;
export type DownloadPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadPhotoApiArg = {
  photoKey: string;
  signature: string;
  size?: PhotoSize;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ ExcludedUserResponse[];
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type ListFormerReviewsApiResponse =
  /** status 200 Successful Response */ FormerReviewResponse[];
export type ListFormerReviewsApiArg = void;
export type DeleteFormerReviewApiResponse = unknown;
export type DeleteFormerReviewApiArg = {
  restaurantId: string;
};
export type ListBarredUsersApiResponse =
  /** status 200 Successful Response */ ExcludedUserResponse[];
export type ListBarredUsersApiArg = {
  groupId: string;
};
export type BarUserApiResponse = unknown;
export type BarUserApiArg = {
  userId: string;
  groupId: string;
};
export type UnbarUserApiResponse = unknown;
export type UnbarUserApiArg = {
  userId: string;
  groupId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  groupId: string;
  createReportRequest: CreateReportRequest;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  photoKey: string;
  groupId: string;
};
export type ListPhotosApiResponse = /** status 200 Successful Response */ GalleryPhotoResponse[];
export type ListPhotosApiArg = {
  restaurantId: string;
  groupId: string;
};
export type AddPhotosApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type AddPhotosApiArg = {
  restaurantId: string;
  groupId: string;
  addPhotosRequest: AddPhotosRequest;
};
export type DetachPhotoApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type DetachPhotoApiArg = {
  restaurantId: string;
  photoKey: string;
  groupId: string;
};
export type SetCoverApiResponse = /** status 200 Successful Response */ RestaurantResponse;
export type SetCoverApiArg = {
  restaurantId: string;
  groupId: string;
  setCoverRequest: SetCoverRequest;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  registerDeviceRequest: RegisterDeviceRequest;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationResponse[];
export type ListNotificationsApiArg = void;
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  acknowledgeNotificationsRequest: AcknowledgeNotificationsRequest;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type SignUpApiResponse = unknown;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type ResendVerificationApiResponse = unknown;
export type ResendVerificationApiArg = {
  mailRequest: MailRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  mailRequest: MailRequest;
};
export type LogInApiResponse = /** status 200 Successful Response */ LoginResponse;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type LogOutOtherDevicesApiResponse = unknown;
export type LogOutOtherDevicesApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type RequestEmailChangeApiResponse = /** status 200 Successful Response */ AccountResponse;
export type RequestEmailChangeApiArg = {
  changeEmailRequest: ChangeEmailRequest;
};
export type CancelEmailChangeApiResponse = /** status 200 Successful Response */ AccountResponse;
export type CancelEmailChangeApiArg = void;
export type GetAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ AccountResponse;
export type UpdateAccountApiArg = {
  updateAccountRequest: UpdateAccountRequest;
};
export type ExportAccountApiResponse = /** status 200 Successful Response */ DataExportResponse;
export type ExportAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type SearchCitiesApiResponse = /** status 200 Successful Response */ CityResponse[];
export type SearchCitiesApiArg = {
  query?: string;
};
export type FindNearestCityApiResponse = /** status 200 Successful Response */ CityResponse;
export type FindNearestCityApiArg = {
  coordinate: Coordinate;
};
export type MessageKind = 'text' | 'photo' | 'pick' | 'poll' | 'system';
export type Quote = {
  sequenceNumber: number;
  senderId: string | null;
  senderName: string | null;
  kind: MessageKind;
  /** Its first 200 code points. */
  text: string | null;
  isDeleted: boolean;
};
export type Reaction = {
  emoji: string;
  userId: string;
  userName: string;
};
export type Mention = {
  userId: string;
  start: number;
  end: number;
};
export type MessagePhoto = {
  photoKey: string;
  width: number;
  height: number;
  /** Null until the server has made the thumbnail. */
  blurhash: string | null;
  /** The restaurant whose gallery has the photo. */
  restaurantId: string | null;
};
export type PhotoMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  quote?: Quote | null;
  /** Oldest first. */
  reactions?: Reaction[] | null;
  mentions?: Mention[] | null;
  kind: 'photo';
  /** Null once the message is deleted, and never empty. */
  photos: MessagePhoto[] | null;
  /** The caption. */
  text: string | null;
};
export type MessageRestaurant = {
  id: string;
  name: string;
  branch: string | null;
  area: string | null;
  areaEn: string | null;
  cuisine: string | null;
  tags: string[];
};
export type PickDecision =
  'dice' | 'most_votes' | 'tie_break' | 'no_votes' | 'favorites_excluded' | 'last_option';
export type PickMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'pick';
  restaurant: MessageRestaurant;
  pickDecision: PickDecision;
  /** Null for a dice roll. */
  pollId: string | null;
  /** The poll's title. */
  text: string | null;
  /** The plan that goes to this result. It is null again once that plan no longer does. */
  planId: string | null;
  /** The routine that posted it, in place of a sender. */
  routineName: string | null;
};
export type PollMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'poll';
  pollId: string;
  /** The poll's title. */
  text: string | null;
  /** The routine that posted it, in place of a sender. */
  routineName: string | null;
};
export type GroupRenamedMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'group_renamed';
  /** The new name. */
  text: string;
};
export type MemberChangeMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'member_joined' | 'member_left' | 'member_removed' | 'owner_changed';
  /** The member whom the message is about. Null once their account is deleted. */
  subjectId: string | null;
  subjectName: string | null;
};
export type MessageImport = {
  savedCount: number;
  /** The first few. */
  restaurants: MessageRestaurant[];
};
export type PlacesImportedMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'places_imported';
  placeImport: MessageImport;
};
export type PlanTime = {
  startsAt: string;
  /** The IANA zone of the group's city. */
  timeZone: string;
};
export type PlanMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'plan_created' | 'plan_moved' | 'plan_decided' | 'plan_cancelled' | 'plan_visited';
  planId: string;
  planTime: PlanTime;
  restaurant: MessageRestaurant | null;
};
export type PollCancelledMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'poll_cancelled';
  pollId: string;
  /** The poll's title. */
  text: string | null;
};
export type RestaurantSavedMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'restaurant_saved';
  restaurant: MessageRestaurant;
};
export type RoutineNoticeMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  kind: 'system';
  systemType: 'routine_unmatched' | 'routine_paused';
  routineName: string;
};
export type SystemMessage =
  | ({
      systemType: 'group_renamed';
    } & GroupRenamedMessage)
  | ({
      systemType: 'member_joined';
    } & MemberChangeMessage)
  | ({
      systemType: 'member_left';
    } & MemberChangeMessage)
  | ({
      systemType: 'member_removed';
    } & MemberChangeMessage)
  | ({
      systemType: 'owner_changed';
    } & MemberChangeMessage)
  | ({
      systemType: 'places_imported';
    } & PlacesImportedMessage)
  | ({
      systemType: 'plan_cancelled';
    } & PlanMessage)
  | ({
      systemType: 'plan_created';
    } & PlanMessage)
  | ({
      systemType: 'plan_decided';
    } & PlanMessage)
  | ({
      systemType: 'plan_moved';
    } & PlanMessage)
  | ({
      systemType: 'plan_visited';
    } & PlanMessage)
  | ({
      systemType: 'poll_cancelled';
    } & PollCancelledMessage)
  | ({
      systemType: 'restaurant_saved';
    } & RestaurantSavedMessage)
  | ({
      systemType: 'routine_paused';
    } & RoutineNoticeMessage)
  | ({
      systemType: 'routine_unmatched';
    } & RoutineNoticeMessage);
export type TextMessage = {
  id: string;
  groupId: string;
  sequenceNumber: number;
  createdAt: string;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  isDeleted: boolean;
  quote?: Quote | null;
  /** Oldest first. */
  reactions?: Reaction[] | null;
  mentions?: Mention[] | null;
  kind: 'text';
  /** Null once the message is deleted. */
  text: string | null;
  hasMapLink: boolean;
};
export type MessageResponse =
  | ({
      kind: 'photo';
    } & PhotoMessage)
  | ({
      kind: 'pick';
    } & PickMessage)
  | ({
      kind: 'poll';
    } & PollMessage)
  | ({
      kind: 'system';
    } & SystemMessage)
  | ({
      kind: 'text';
    } & TextMessage);
export type MessageWindowResponse = {
  /** Oldest first. */
  messages: MessageResponse[];
  hasMore: boolean;
  /** The `before` value of the next window that has a message. */
  nextBefore: string | null;
  /** The newest message that is older than this window, or 0. */
  previousSequenceNumber: number;
};
export type ErrorCode =
  | 'invalid_request'
  | 'not_found'
  | 'conflict'
  | 'body_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'session_expired'
  | 'invalid_credentials'
  | 'email_not_verified'
  | 'wrong_password'
  | 'email_unchanged'
  | 'owns_groups'
  | 'account_suspended'
  | 'block_limit_reached'
  | 'city_not_found'
  | 'group_not_found'
  | 'owner_required'
  | 'owner_cannot_leave'
  | 'member_not_found'
  | 'group_limit_reached'
  | 'member_limit_reached'
  | 'invite_not_found'
  | 'already_member'
  | 'request_already_pending'
  | 'request_not_pending'
  | 'request_limit_reached'
  | 'request_not_allowed'
  | 'link_unreadable'
  | 'link_unavailable'
  | 'link_is_list'
  | 'restaurant_not_found'
  | 'visit_not_found'
  | 'restaurant_already_saved'
  | 'restaurant_limit_reached'
  | 'saver_required'
  | 'tag_limit_reached'
  | 'review_not_found'
  | 'import_empty'
  | 'import_unsupported'
  | 'import_workbook'
  | 'import_damaged'
  | 'import_no_name_column'
  | 'import_network_link'
  | 'import_too_large'
  | 'import_too_many_rows'
  | 'import_too_deep'
  | 'message_not_found'
  | 'sender_required'
  | 'photo_not_found'
  | 'photo_limit_reached'
  | 'photo_too_large'
  | 'photo_not_jpeg'
  | 'photo_dimensions_invalid'
  | 'no_candidates'
  | 'poll_not_found'
  | 'poll_already_started'
  | 'poll_closed'
  | 'poll_creator_required'
  | 'poll_option_not_found'
  | 'last_option_veto'
  | 'plan_not_found'
  | 'plan_organizer_required'
  | 'plan_already_exists'
  | 'plan_already_decided'
  | 'plan_undecided'
  | 'plan_closed'
  | 'plan_moved'
  | 'plan_not_started'
  | 'plan_time_invalid'
  | 'plan_limit_reached'
  | 'filter_not_found'
  | 'filter_name_taken'
  | 'filter_limit_reached'
  | 'filter_in_use'
  | 'filter_needs_position'
  | 'routine_not_found'
  | 'routine_creator_required'
  | 'routine_limit_reached'
  | 'routine_date_invalid';
export type FieldError = {
  /** The dotted path of the value, such as `place.name`. */
  field: string;
  /** The Pydantic error type, such as `string_too_long`. */
  code: string;
};
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fields: FieldError[] | null;
  retryAfterSeconds: number | null;
  restaurantId: string | null;
  /** Whether the place is certainly that restaurant. If not, `isDifferentPlace` saves it. */
  isCertain: boolean | null;
};
export type SendTextRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  /** A text or photo message of the same group. */
  replyToId?: string | null;
  text: string;
};
export type NewerMessagesResponse = {
  /** Oldest first. */
  messages: MessageResponse[];
  hasMore: boolean;
};
export type MessageSearchResponse = {
  /** Newest first. */
  messages: MessageResponse[];
  /** The `before` value of the next page. */
  nextBefore: number | null;
};
export type SendPhotoRequest = {
  photoKeys: string[];
  caption?: string;
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  /** A text or photo message of the same group. */
  replyToId?: string | null;
};
export type ReactionEmoji =
  | '\uD83D\uDC4D'
  | '\u2764\uFE0F'
  | '\uD83D\uDE02'
  | '\uD83D\uDE0B'
  | '\uD83D\uDE2E'
  | '\uD83D\uDE22'
  | '\uD83D\uDE4F'
  | '\uD83C\uDF89'
  | '\uD83D\uDD25'
  | '\uD83C\uDF5C'
  | '\uD83C\uDF7B'
  | '\uD83D\uDC40';
export type SetReactionRequest = {
  emoji: ReactionEmoji;
  isSelected: boolean;
};
export type CityResponse = {
  id: string;
  nameEn: string;
  nameZh: string;
  nameJa: string;
  countryCode: string;
  /** In English. */
  region: string;
  regionZh: string;
  regionJa: string;
  lat: number;
  lng: number;
  /** An IANA name, such as `Asia/Tokyo`. */
  timeZone: string;
  /** The country's public holidays in the next three months, for evaluating opening hours. */
  holidays: string[];
};
export type MuteResponse = {
  endsAt: string | null;
};
export type PlanStatus = 'scheduled' | 'cancelled' | 'visited' | 'skipped';
export type RsvpStatus = 'going' | 'maybe' | 'declined';
export type InviteeResponse = {
  /** A member's user id, or the id of a guest's RSVP. */
  id: string;
  name: string;
  isGuest: boolean;
  /** Null until they answer, and again after a move. */
  status: RsvpStatus | null;
  companionCount: number;
};
export type PlanSummary = {
  id: string;
  status: PlanStatus;
  startsAt: string;
  moveCount: number;
  restaurant: MessageRestaurant | null;
  /** The open poll that chooses the restaurant. */
  pollId: string | null;
  /** It includes guests and companions, as does `maybeCount`. */
  goingCount: number;
  maybeCount: number;
  /** The first three who answered Going. */
  firstGoing: InviteeResponse[];
  ownStatus: RsvpStatus | null;
};
export type PollSummary = {
  id: string;
  title: string | null;
  closesAt: string;
  hasOwnVote: boolean;
};
export type Diet = 'vegetarian' | 'vegan' | 'halal' | 'kosher' | 'gluten_free';
export type Coordinate = {
  lat: number;
  lng: number;
};
export type Radius = {
  meters: number;
  /** A point that a member chose. Null stands for the position of whoever applies the filter. */
  center: Coordinate | null;
};
export type FilterCriteria = {
  tags: string[];
  /** If false, one of `tags` is enough. */
  requiresAllTags: boolean;
  excludedTags: string[];
  diets: Diet[];
  priceBands: number[];
  areas: string[];
  radius: Radius | null;
  /** Excludes what is known to be closed at the time of the meal. */
  isOpen: boolean;
  isUntried: boolean;
  /** Excludes what the group visited this many days ago, or since. */
  unvisitedDayCount: number | null;
};
export type SavedFilterResponse = {
  id: string;
  name: string;
  criteria: FilterCriteria;
};
export type RoutineAction = 'roll' | 'poll';
export type RoutineStatus = 'active' | 'paused' | 'idle';
export type RoutineResponse = {
  name: string;
  action: RoutineAction;
  /** Null draws from every saved restaurant. */
  filterId: string | null;
  /** 0 is Monday. */
  weekdays: number[];
  /** When it runs, in minutes after midnight in the group's city. */
  minuteOfDay: number;
  /** From the run to the meal. */
  leadMinutes: number;
  id: string;
  creatorId: string | null;
  status: RoutineStatus;
  skippedDates: string[];
  /** It runs again on a later date only, also after its time is edited. */
  lastRunOn: string | null;
  lastPlanId: string | null;
};
export type GroupResponse = {
  id: string;
  name: string;
  city: CityResponse;
  ownerId: string;
  isSearchable: boolean;
  canMembersInvite: boolean;
  createdAt: string;
  /** This response includes every change up to it. */
  revision: number;
  memberCount: number;
  restaurantCount: number;
  /** At most 100. */
  unreadCount: number;
  /** The last message that the caller has read, or 0. */
  readSequenceNumber: number;
  /** Always 0 for a member who is not the owner. */
  pendingRequestCount: number;
  /** Present while the caller has muted the group. */
  mute?: MuteResponse | null;
  latestMessage: MessageResponse | null;
  /** Those that are upcoming or recently started without an outcome, earliest first. */
  plans: PlanSummary[];
  /** The one that closes first comes first. */
  openPolls: PollSummary[];
  savedFilters: SavedFilterResponse[];
  routines: RoutineResponse[];
};
export type MemberResponse = {
  userId: string;
  displayName: string;
  isOwner: boolean;
  joinedAt: string;
};
export type EntityChangesMemberResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: MemberResponse[];
  removedIds: string[];
};
export type EntityChangesMessageResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: MessageResponse[];
  removedIds: string[];
};
export type EntityChangesMessagePhoto = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: MessagePhoto[];
  removedIds: string[];
};
export type PlanVisitResponse = {
  memberIds: string[];
  guestCount: number;
};
export type PlanResponse = {
  id: string;
  status: PlanStatus;
  startsAt: string;
  moveCount: number;
  restaurant: MessageRestaurant | null;
  /** The open poll that chooses the restaurant. */
  pollId: string | null;
  /** It includes guests and companions, as does `maybeCount`. */
  goingCount: number;
  maybeCount: number;
  /** The first three who answered Going. */
  firstGoing: InviteeResponse[];
  ownStatus: RsvpStatus | null;
  organizerId: string | null;
  note: string | null;
  canManage: boolean;
  /** Every member and guest: Going, Maybe, Can't, and then those without an answer. */
  invitees: InviteeResponse[];
  visit: PlanVisitResponse | null;
};
export type EntityChangesPlanResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: PlanResponse[];
  removedIds: string[];
};
export type PollOptionResponse = {
  restaurant: MessageRestaurant;
  voteCount: number;
  isVetoed: boolean;
  isRemoved: boolean;
  hasOwnVote: boolean;
  hasOwnVeto: boolean;
};
export type PollResponse = {
  id: string;
  title: string | null;
  closesAt: string;
  /** Every member has voted, so `closesAt` is the end of a short countdown. */
  isClosingEarly: boolean;
  isClosed: boolean;
  /** Null while the poll is open, and if no option was left or its plan no longer needed it. */
  winnerId: string | null;
  options: PollOptionResponse[];
  /** The members with at least one vote. A veto is not counted, to keep it anonymous. */
  voterCount: number;
  /** The guests with at least one vote. */
  guestCount: number;
  canClose: boolean;
};
export type EntityChangesPollResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: PollResponse[];
  removedIds: string[];
};
export type CoverResponse = {
  photoKey: string;
  blurhash: string | null;
  authorId: string | null;
};
export type RestaurantResponse = {
  /** From 1, the cheapest, to 4. */
  priceBand: number | null;
  /** Monday to Sunday, then optionally public holidays, between semicolons.
    
    A day is `off`, `?` (unknown), `=` (as the previous one), or shifts in the city's time zone
    such as `1130-1400,1800-2600`. */
  hours: string | null;
  phone: string | null;
  website: string | null;
  diets: Diet[] | null;
  /** The saver's advice, which every member sees. */
  tip: string | null;
  id: string;
  placeId: string;
  name: string;
  nameEn: string | null;
  nameZh: string | null;
  nameJa: string | null;
  branch: string | null;
  address: string | null;
  /** If null, the app shows the name of the group's city in the user's language. */
  area: string | null;
  /** `area` in Latin letters, if it is in Japanese or Chinese. */
  areaEn: string | null;
  cuisine: string | null;
  lat: number | null;
  lng: number | null;
  sourceUrl: string | null;
  tags: string[];
  addedById: string | null;
  addedByName: string | null;
  createdAt: string;
  /** Whether the caller can correct and remove the restaurant. */
  canManage: boolean;
  averageRating: number | null;
  ratingCount: number;
  lastVisitedOn: string | null;
  /** The caller's own note. */
  note: string | null;
  /** The photo that a member chose, or else the oldest one. */
  cover: CoverResponse | null;
};
export type EntityChangesRestaurantResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: RestaurantResponse[];
  removedIds: string[];
};
export type UserNameResponse = {
  id: string;
  displayName: string;
};
export type EntityChangesUserNameResponse = {
  /** The current state of each entity that was created or edited, in no particular order. */
  updated: UserNameResponse[];
  removedIds: string[];
};
export type ChangedEntities = {
  members: EntityChangesMemberResponse | null;
  messages: EntityChangesMessageResponse | null;
  photos: EntityChangesMessagePhoto | null;
  plans: EntityChangesPlanResponse | null;
  polls: EntityChangesPollResponse | null;
  restaurants: EntityChangesRestaurantResponse | null;
  users: EntityChangesUserNameResponse | null;
};
export type ChangesResponse = {
  /** Its `revision` is the `after` of the next request. */
  group: GroupResponse;
  /** Null if the caller is too far behind, and must load its data again. */
  entities: ChangedEntities | null;
};
export type PlaceInput = {
  placeId?: string | null;
  name: string;
  nameEn?: string | null;
  nameZh?: string | null;
  nameJa?: string | null;
  branch?: string | null;
  address?: string | null;
  area?: string | null;
  cuisine?: string | null;
  lat?: number | null;
  lng?: number | null;
  sourceUrl?: string | null;
  linkId?: string | null;
  priceBand?: number | null;
};
export type UpdateFactsRequest = {
  priceBand?: number | null;
  /** As in `RestaurantResponse`. */
  hours?: string | null;
  phone?: string | null;
  website?: string | null;
  diets?: Diet[] | null;
  /** Only the saver can write it. */
  tip?: string | null;
};
export type SaveRestaurantRequest = {
  place: PlaceInput;
  tags?: string[];
  note?: string;
  /** Without a fact, the restaurant takes the catalog's. */
  facts?: UpdateFactsRequest | null;
  /** Saves the place although it resembles a saved one. A certain duplicate is still refused. */
  isDifferentPlace?: boolean;
};
export type RestaurantRatingResponse = {
  id: string;
  averageRating: number | null;
  ratingCount: number;
  note: string | null;
};
export type RatingsResponse = {
  /** Those that have a rating or the caller's note. Null if `digest` matches. */
  restaurants: RestaurantRatingResponse[] | null;
};
export type RemovedRestaurantResponse = {
  id: string;
  name: string;
  branch: string | null;
  area: string | null;
  cuisine: string | null;
  tags: string[];
  removedAt: string;
  /** Whether the caller can restore it. Any member can save the place again. */
  canManage: boolean;
};
export type UpdateRestaurantRequest = {
  /** Another name clears the translated names that the request does not set. */
  name?: string | null;
  nameEn?: string | null;
  nameZh?: string | null;
  nameJa?: string | null;
  branch?: string | null;
  address?: string | null;
  area?: string | null;
  coordinate?: Coordinate | null;
  tags?: string[] | null;
  /** The tags that the user started from. With them, another member's edit is kept. */
  previousTags?: string[] | null;
};
export type SetNoteRequest = {
  /** Empty text deletes the note. */
  text: string;
};
export type SavedPlacesResponse = {
  /** For each place that several of the caller's groups have saved, the ids of its entries. */
  sameRestaurantIds: string[][];
};
export type PlaceResponse = {
  /** Null if the place is not in the catalog. */
  placeId: string | null;
  /** Null if the link has no name; the app then asks for one. */
  name: string | null;
  nameEn: string | null;
  nameZh: string | null;
  nameJa: string | null;
  branch: string | null;
  address: string | null;
  area: string | null;
  /** `area` in Latin letters, if it is in Japanese or Chinese. */
  areaEn: string | null;
  /** The nearest station, or else the street. */
  landmark: string | null;
  landmarkEn: string | null;
  cuisine: string | null;
  lat: number | null;
  lng: number | null;
  sourceUrl: string | null;
  /** The link's own identifier, as `service:identifier`. */
  linkId: string | null;
  /** From a price in the shared text. */
  priceBand: number | null;
};
export type RestaurantFacts = {
  /** From 1, the cheapest, to 4. */
  priceBand: number | null;
  /** Monday to Sunday, then optionally public holidays, between semicolons.
    
    A day is `off`, `?` (unknown), `=` (as the previous one), or shifts in the city's time zone
    such as `1130-1400,1800-2600`. */
  hours: string | null;
  phone: string | null;
  website: string | null;
  diets: Diet[] | null;
  /** The saver's advice, which every member sees. */
  tip: string | null;
};
export type RowStatus = 'ready' | 'needs_name' | 'other_city' | 'already_saved' | 'skipped';
export type RowReason =
  | 'saved'
  | 'likely_saved'
  | 'repeat'
  | 'likely_repeat'
  | 'not_a_place'
  | 'shape'
  | 'list_link'
  | 'link_unavailable'
  | 'too_many_short_links';
export type ImportRow = {
  place: PlaceResponse;
  note: string;
  tags: string[];
  facts: RestaurantFacts | null;
  status: RowStatus;
  reason: RowReason | null;
  /** The name of the file, or of each list in an archive that has the place. */
  listNames: string[];
  /** What a skipped row without a name holds, such as its URL. */
  sourceText: string | null;
  /** Set if the place is in another city. */
  city: CityResponse | null;
  /** The entry that the place is, or resembles. */
  restaurantId: string | null;
  /** Whether a value was too long or invalid, and was shortened or left out. */
  isIncomplete: boolean;
};
export type ImportPreviewResponse = {
  /** In the order of the file. */
  rows: ImportRow[];
  /** How many more restaurants the group can save. */
  freeSlotCount: number;
};
export type BodyPreviewImport = {
  file: Blob;
};
export type ImportResponse = {
  /** Also the id of the chat card. Null if the group had every place already. */
  importId: string | null;
  savedCount: number;
};
export type SaveImportRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  rows: SaveRestaurantRequest[];
};
export type CopyRestaurantsRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  sourceGroupId: string;
  restaurantIds: string[];
};
export type ExportFormat = 'csv' | 'kml';
export type GroupRelation = 'none' | 'pending' | 'member';
export type GroupPreviewResponse = {
  id: string;
  name: string;
  city: CityResponse;
  memberCount: number;
  relation: GroupRelation;
};
export type GroupListResponse = {
  groups: GroupResponse[];
  /** The groups in which the caller has a pending join request. */
  pendingGroups: GroupPreviewResponse[];
};
export type CreateGroupRequest = {
  /** A retry with the same value returns the same group.
    
    The group takes the retry's `name` and `cityId`, unless its chat already has a message. */
  clientGroupId: string;
  name: string;
  cityId: string;
};
export type UpdateGroupRequest = {
  name?: string | null;
  isSearchable?: boolean | null;
  canMembersInvite?: boolean | null;
  cityId?: string | null;
};
export type TransferOwnershipRequest = {
  userId: string;
};
export type MuteGroupRequest = {
  /** Null mutes the group until the member unmutes it. */
  durationHours?: number | null;
};
export type GroupSearchResponse = {
  /** The exact name comes first, then names that start with the query. */
  groups: GroupPreviewResponse[];
  /** Whether further groups match. */
  hasMore: boolean;
};
export type InviteResponse = {
  code: string;
  /** For the QR code. */
  deepLink: string;
  /** For shared text, because messengers do not link custom schemes. */
  url: string;
};
export type CreateJoinRequestRequest = {
  inviteCode?: string | null;
};
export type JoinRequestSource = 'invite' | 'search';
export type JoinRequestResponse = {
  id: string;
  userId: string;
  displayName: string;
  source: JoinRequestSource;
  createdAt: string;
};
export type ApproveJoinRequestsRequest = {
  /** The requests that the owner saw, so that a later one is not approved unseen. */
  requestIds: string[];
};
export type JoinNoticeReason = 'rejected' | 'group_deleted';
export type JoinNoticeResponse = {
  id: string;
  groupName: string;
  reason: JoinNoticeReason;
};
export type GuestLinkResponse = {
  url: string;
};
export type Language = 'en' | 'zh' | 'ja';
export type CreateGuestLinkRequest = {
  /** The language of the link's preview in a messenger. */
  language?: Language;
};
export type GuestResponse = {
  /** Also the guest's id in a plan's `invitees`. */
  id: string;
  name: string;
};
export type GuestListResponse = {
  guests: GuestResponse[];
  maxGuestCount: number;
  canShare: boolean;
  /** A link exists that the caller's revocation would end. */
  canRevoke: boolean;
  /** The caller can remove guests, and revokes every member's link. */
  canManage: boolean;
};
export type GuestLinkTargetResponse = {
  groupId: string;
  planId: string | null;
  pollId: string | null;
};
export type PlaceSearchResponse = {
  places: PlaceResponse[];
  /** False if no place has been imported for the city. */
  hasCatalog: boolean;
  attributions: string[];
  /** No place has every word of the query, so these have only some. */
  isPartial: boolean;
  /** Null on the last page. */
  nextOffset: number | null;
};
export type ResolvedPlace = {
  /** Null if the place is not in the catalog. */
  placeId: string | null;
  /** Null if the link has no name; the app then asks for one. */
  name: string | null;
  nameEn: string | null;
  nameZh: string | null;
  nameJa: string | null;
  branch: string | null;
  address: string | null;
  area: string | null;
  /** `area` in Latin letters, if it is in Japanese or Chinese. */
  areaEn: string | null;
  /** The nearest station, or else the street. */
  landmark: string | null;
  landmarkEn: string | null;
  cuisine: string | null;
  lat: number | null;
  lng: number | null;
  sourceUrl: string | null;
  /** The link's own identifier, as `service:identifier`. */
  linkId: string | null;
  /** From a price in the shared text. */
  priceBand: number | null;
  /** Catalog places that may be the one meant. Empty if `place_id` is set. */
  suggestions: PlaceResponse[];
};
export type ResolveLinkRequest = {
  text: string;
};
export type PlaceDraftResponse = {
  /** Its name is a guess, which the user can correct. */
  place: ResolvedPlace | null;
  /** The query of a Google link that holds only a search. */
  searchQuery: string | null;
};
export type ReviewResponse = {
  rating: number;
  comment: string | null;
  writtenOn: string;
};
export type OtherReviewResponse = {
  rating: number;
  comment: string | null;
  writtenOn: string;
  /** Names the review in a report or a removal. It is a hash of what the caller can read. */
  handle: string;
};
export type ReviewListResponse = {
  ownReview: ReviewResponse | null;
  /** Newest day first. */
  otherReviews: OtherReviewResponse[];
};
export type SetReviewRequest = {
  rating: number;
  comment?: string;
};
export type ChoiceMethod = 'dice' | 'poll' | 'manual';
export type AttendeeResponse = {
  id: string;
  name: string;
};
export type GalleryPhotoResponse = {
  photoKey: string;
  width: number;
  height: number;
  /** Null until the server has made the thumbnail. */
  blurhash: string | null;
  /** The restaurant whose gallery has the photo. */
  restaurantId: string | null;
  caption: string | null;
  authorId: string | null;
  authorName: string | null;
  createdAt: string;
  visitedOn: string | null;
  isInChat: boolean;
};
export type VisitResponse = {
  id: string;
  restaurant: MessageRestaurant;
  visitedOn: string;
  choiceMethod: ChoiceMethod | null;
  /** Includes former members. */
  attendees: AttendeeResponse[];
  guestCount: number;
  /** Oldest first. */
  photos: GalleryPhotoResponse[];
  /** Whether the caller has not rated the restaurant, and this is their latest visit to it. */
  isRatingInvited: boolean;
};
export type HistoryResponse = {
  visits: VisitResponse[];
  /** The `before` of the next page, or null on the last page. */
  nextBefore: string | null;
  visitCount: number;
  /** Like `visit_count`, it covers all pages. */
  restaurantCount: number;
};
export type EditAttendeesRequest = {
  /** An id of a non-member is ignored. */
  addedIds?: string[];
  removedIds?: string[];
  /** Null keeps the number. */
  guestCount?: number | null;
};
export type PickRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  /** The restaurants that pass the app's filters. If null, all of the group's restaurants. */
  candidateIds?: string[] | null;
};
export type CreatePollRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  restaurantIds: string[];
  title?: string;
  durationMinutes?: number;
  /** A plan without a restaurant, which gets the winner. */
  planId?: string | null;
};
export type SetVotesRequest = {
  /** Every option that the caller accepts. It replaces their earlier votes. */
  restaurantIds: string[];
};
export type SetVetoRequest = {
  /** It replaces the caller's earlier veto. Null withdraws that veto. */
  restaurantId: string | null;
};
export type CreatePlanRequest = {
  /** A retry with the same value returns the original message. */
  clientMessageId: string;
  startsAt: string;
  /** Null leaves the choice to a later poll or edit. */
  restaurantId?: string | null;
  /** The dice or poll result that names `restaurantId`. It can have one plan. */
  pickMessageId?: string | null;
  note?: string;
};
export type UpdatePlanRequest = {
  startsAt?: string | null;
  restaurantId?: string | null;
  note?: string | null;
};
export type SetRsvpRequest = {
  status: RsvpStatus;
  /** Null keeps the earlier value. */
  companionCount?: number | null;
  /** The plan's value as the caller saw it. An answer to an earlier time or place is refused. */
  moveCount: number;
};
export type RecordOutcomeRequest = {
  isVisited: boolean;
  /** The members who came. An id of a non-member is ignored. */
  memberIds?: string[];
  /** The guests and companions who came. */
  guestCount?: number;
};
export type SaveFilterRequest = {
  name: string;
  criteria: FilterCriteria;
};
export type SaveRoutineRequest = {
  name: string;
  action: RoutineAction;
  /** Null draws from every saved restaurant. */
  filterId: string | null;
  /** 0 is Monday. */
  weekdays: number[];
  /** When it runs, in minutes after midnight in the group's city. */
  minuteOfDay: number;
  /** From the run to the meal. */
  leadMinutes: number;
};
export type SetPausedRequest = {
  isPaused: boolean;
};
export type SetSkippedRequest = {
  isSkipped: boolean;
};
export type BodyUploadPhoto = {
  file: Blob;
};
export type PhotoAccessResponse = {
  signature: string;
  expiresAt: string;
};
export type PhotoSize = 'full' | 'thumbnail';
export type ExcludedUserResponse = {
  userId: string;
  displayName: string;
};
export type FormerReviewResponse = {
  rating: number;
  comment: string | null;
  writtenOn: string;
  restaurantId: string;
  restaurantName: string;
};
export type ReportTargetType =
  'message' | 'photo' | 'review' | 'tip' | 'member' | 'guest' | 'group';
export type ReportReason = 'spam' | 'harassment' | 'sexual_or_violent' | 'child_safety' | 'other';
export type CreateReportRequest = {
  targetType: ReportTargetType;
  /** A photo's key, a review's handle, a tip's restaurant id, or the id of anything else. */
  targetId: string;
  /** Required for a review. */
  restaurantId?: string | null;
  reason: ReportReason;
  details?: string;
};
export type AddPhotosRequest = {
  photoKeys: string[];
  caption?: string;
  /** Also adds the photos to the visit of that day, if there is one. */
  visitedOn?: string | null;
};
export type SetCoverRequest = {
  photoKey: string;
};
export type DevicePlatform = 'ios' | 'android';
export type RegisterDeviceRequest = {
  token: string;
  platform: DevicePlatform;
  /** The device's locales, separated by commas, most preferred first. */
  locale: string;
};
export type NotificationChannel = 'activity' | 'requests' | 'messages' | 'plans';
export type NotificationTarget = 'groups' | 'restaurants' | 'chat' | 'members' | 'plan';
export type NotificationResponse = {
  id: string;
  groupId: string;
  channel: NotificationChannel;
  /** Set on the plans channel only. */
  planId: string | null;
  target: NotificationTarget;
  title: string;
  body: string;
  /** If true, the displayed notification is only removed, and `body` is empty. */
  isWithdrawn: boolean;
};
export type AcknowledgeNotificationsRequest = {
  notificationIds: string[];
};
export type MessageNewEvent = {
  type: 'message:new';
  message: MessageResponse;
  revision: number;
};
export type UnreadChangedEvent = {
  groupId: string;
  revision: number;
  lastSequenceNumber: number;
  readSequenceNumber: number;
  unreadCount: number;
  type: 'unread:changed';
};
export type RequestNewEvent = {
  groupId: string;
  type: 'request:new';
};
export type JoinRequestStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';
export type RequestDecidedEvent = {
  groupId: string;
  type: 'request:decided';
  userId: string;
  status: JoinRequestStatus;
};
export type MemberRemovedEvent = {
  groupId: string;
  type: 'member:removed';
  userId: string;
  isVoluntary: boolean;
};
export type GroupChangedEvent = {
  groupId: string;
  type: 'group:changed';
  revision: number;
};
export type GroupDeletedEvent = {
  groupId: string;
  type: 'group:deleted';
};
export type InviteChangedEvent = {
  groupId: string;
  type: 'invite:changed';
};
export type NoteChangedEvent = {
  groupId: string;
  type: 'note:changed';
};
export type AccountChangedEvent = {
  type: 'account:changed';
};
export type NotificationNewEvent = {
  type: 'notification:new';
  notification: NotificationResponse;
};
export type SessionRevokedEvent = {
  type: 'session:revoked';
};
export type ChatPosition = {
  groupId: string;
  revision: number;
  lastSequenceNumber: number;
  readSequenceNumber: number;
  unreadCount: number;
};
export type HeartbeatEvent = {
  type: 'heartbeat';
  chats: ChatPosition[];
};
export type ServerEvent =
  | MessageNewEvent
  | UnreadChangedEvent
  | RequestNewEvent
  | RequestDecidedEvent
  | MemberRemovedEvent
  | GroupChangedEvent
  | GroupDeletedEvent
  | InviteChangedEvent
  | NoteChangedEvent
  | AccountChangedEvent
  | NotificationNewEvent
  | SessionRevokedEvent
  | HeartbeatEvent;
export type PingEvent = {
  type: 'ping';
};
export type ChatOpenEvent = {
  groupId: string;
  type: 'chat:open';
  /** The newest message that the client shows. By default, the newest one of the chat. */
  sequenceNumber: number | null;
};
export type ChatReadEvent = {
  groupId: string;
  type: 'chat:read';
  sequenceNumber: number;
};
export type ChatCloseEvent = {
  type: 'chat:close';
};
export type ClientEvent = PingEvent | ChatOpenEvent | ChatReadEvent | ChatCloseEvent;
export type SocketFrames = {
  serverEvent: ServerEvent;
  clientEvent: ClientEvent;
};
export type SignUpRequest = {
  email: string;
  /** The app's current language, used unless the account has a language setting. */
  language: Language;
  password: string;
  displayName: string;
};
export type MailRequest = {
  email: string;
  /** The app's current language, used unless the account has a language setting. */
  language: Language;
};
export type LanguageSetting = 'system' | 'en' | 'zh' | 'ja';
export type AccountResponse = {
  id: string;
  email: string;
  /** The address that replaces `email` once the link sent to it is used. */
  pendingEmail: string | null;
  displayName: string;
  language: LanguageSetting;
  notifyActivity: boolean;
  notifyRequests: boolean;
  notifyMessages: boolean;
  notifyPlans: boolean;
  /** Whether a plan or join request that no device has acknowledged is sent by mail. */
  notifyByMail: boolean;
  autoCity: boolean;
  blockedUserIds: string[];
  createdAt: string;
};
export type LoginResponse = {
  accessToken: string;
  user: AccountResponse;
};
export type LoginRequest = {
  email: string;
  password: string;
  /** For the new verification mail, which is sent if the last link has expired. */
  language?: Language;
};
export type ChangePasswordRequest = {
  password: string;
  newPassword: string;
  language: Language;
};
export type ChangeEmailRequest = {
  email: string;
  /** The app's current language, used unless the account has a language setting. */
  language: Language;
  password: string;
};
export type UpdateAccountRequest = {
  displayName?: string | null;
  language?: LanguageSetting | null;
  notifyActivity?: boolean | null;
  notifyRequests?: boolean | null;
  notifyMessages?: boolean | null;
  notifyPlans?: boolean | null;
  notifyByMail?: boolean | null;
  autoCity?: boolean | null;
};
export type DataExportResponse = {
  exportedAt: string;
  account: AccountResponse;
  /** By kind, such as `notes`. A photo's `url` works for 6 hours, for a member of its group. */
  records: {
    [key: string]: {
      [key: string]: any;
    }[];
  };
};
export type DeleteAccountRequest = {
  password: string;
};
