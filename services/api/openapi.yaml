openapi: 3.0.3
info:
  title: Sahar API
  version: 1.0.0
  description: |
    The contract between the Sahar app and its server. docs/api.md covers the socket and the public
    pages. An authenticated operation answers onboarding_required until the user has a journey,
    unless it is marked x-before-onboarding.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/request-code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Mail a 6-digit sign-in code
      description: 'Errors: invalid_email, too_many_codes, mail_unavailable.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      description: 'Errors: invalid_email, invalid_code, code_expired, too_many_attempts.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignIn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Issue a new access token
      description: 'The refresh token is returned unchanged. 401 means that the session has ended.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the calling device's session
      x-before-onboarding: true
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /push-token:
    put:
      operationId: setPushToken
      tags: [auth]
      summary: Store the calling device's push token
      x-before-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /journey:
    post:
      operationId: createJourney
      tags: [journey]
      summary: Complete onboarding and start day 1
      description: 'A repeat returns the existing journey. Errors: invalid_name, invalid_time_zone.'
      x-before-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Onboarding' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Journey' } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getJourney
      tags: [journey]
      summary: Get the journey with every day from startDate to today
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Journey' } } }
        default: { $ref: '#/components/responses/Failure' }
  /taps/batch:
    post:
      operationId: uploadTaps
      tags: [journey]
      summary: Add tap batches, each at most once, in request order
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TapUpload' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/TapUploadResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Get the account
      x-before-onboarding: true
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Change the given fields
      description: 'Errors: invalid_name, invalid_time_zone.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountChanges' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account and all of its records
      x-before-onboarding: true
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /reminders:
    get:
      operationId: getReminders
      tags: [account]
      summary: Get the reminder settings
      x-before-onboarding: true
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ReminderSettings' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: replaceReminders
      tags: [account]
      summary: Replace the reminder settings
      x-before-onboarding: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReminderSettings' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ReminderSettings' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circle:
    get:
      operationId: getCircle
      tags: [circle]
      summary: List friends and open requests, sorted by name
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
  /friends/request:
    post:
      operationId: requestFriend
      tags: [circle]
      summary: Send a friend request, or accept the opposite one
      description: 'Errors: friend_code_not_found, self_request, already_requested, already_friends, friend_limit, their_friend_limit, rate_limited.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FriendCodeInput' } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/FriendRequestResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /friends/requests/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptFriendRequest
      tags: [circle]
      summary: Accept an incoming request
      description: 'Errors: not_found, friend_limit, their_friend_limit.'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /friends/requests/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: declineFriendRequest
      tags: [circle]
      summary: Decline an incoming request without telling the requester
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /friends/requests/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: cancelFriendRequest
      tags: [circle]
      summary: Cancel an outgoing request
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /friends/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeFriend
      tags: [circle]
      summary: End a friendship for both sides
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [circle]
      summary: List blocked users
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: blockUser
      tags: [circle]
      summary: End the friendship and stop requests and nudges both ways
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      tags: [circle]
      summary: Remove a block
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: sendReport
      tags: [circle]
      summary: Mail a report about one user or one group to support
      description: 'Errors: not_found, rate_limited, mail_unavailable.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /nudges:
    post:
      operationId: sendNudge
      tags: [circle]
      summary: Nudge a friend
      description: 'Errors: not_found, already_nudged, already_completed.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NudgeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /nudges/unseen:
    get:
      operationId: listUnseenNudges
      tags: [circle]
      summary: List today's unseen nudges, oldest first
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NudgeList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /nudges/seen:
    post:
      operationId: markNudgesSeen
      tags: [circle]
      summary: Mark received nudges as seen
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SeenNudges' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /billing/receipts:
    post:
      operationId: submitReceipt
      tags: [billing]
      summary: Verify a store receipt and record its Premium period
      description: 'An expired receipt returns an expiresAt in the past. Errors: invalid_receipt, store_unavailable.'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ReceiptSubmission' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Entitlement' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      summary: List the caller's groups, sorted by name
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/GroupList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createGroup
      tags: [groups]
      summary: Create a group
      description: 'Errors: invalid_name, premium_required, group_limit.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupName' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/preview:
    post:
      operationId: previewGroup
      tags: [groups]
      summary: Describe the group behind an invite code
      description: 'Errors: invite_code_not_found, rate_limited.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteCodeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/GroupPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/join:
    post:
      operationId: joinGroup
      tags: [groups]
      summary: Join a group; a member gets the group again
      description: 'Errors: invite_code_not_found, group_full, group_limit, rate_limited.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteCodeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getGroup
      tags: [groups]
      summary: Get a group with its members, sorted by name
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: renameGroup
      tags: [groups]
      summary: Rename a group (owner)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupName' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteGroup
      tags: [groups]
      summary: Delete a group (owner)
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/leave:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: leaveGroup
      tags: [groups]
      summary: Leave a group
      description: 'Errors: owner_cannot_leave.'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeGroupMember
      tags: [groups]
      summary: Remove a member and bar them from the current invite code (owner)
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/invite-code:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateInviteCode
      tags: [groups]
      summary: Replace the invite code (owner)
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Group' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/owner:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: transferGroup
      tags: [groups]
      summary: Make another member the owner (owner)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnerTransfer' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/mute:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: muteGroup
      tags: [groups]
      summary: Mute or unmute the group's nudges for the caller
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GroupMute' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/nudges:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: nudgeGroup
      tags: [groups]
      summary: Nudge every member who is not done, once a day
      description: 'Errors: already_nudged.'
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/GroupNudgeResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setGroupPhoto
      tags: [groups]
      summary: Store a JPEG, PNG or WebP image of up to 8 MiB (owner)
      description: 'Errors: invalid_photo, too_large, photo_unavailable.'
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: '#/components/schemas/GroupPhotoVersion' } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getGroupPhoto
      tags: [groups]
      summary: Get the photo
      description: 'Errors: not_found, photo_unavailable.'
      responses:
        '200':
          description: OK
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteGroupPhoto
      tags: [groups]
      summary: Delete the photo (owner)
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Failure:
      description: The request failed. docs/api.md lists each code with its status.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      required: [code, message, detail]
      properties:
        code: { type: string, description: Stable identifier that the app translates. }
        message: { type: string, description: English text for the user. }
        detail: { type: string, description: Technical cause with the parameter and value. }
        field: { type: string, description: The request field at fault. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Date:
      type: string
      format: date
      x-go-type: rules.Date
      x-go-type-import: { path: sahar/api/internal/rules }
    DayStatus:
      type: string
      enum: [pending, completed, frozen, missed]
      x-go-type: rules.Status
      x-go-type-import: { path: sahar/api/internal/rules }
    Language: { type: string, enum: [en, ar] }
    Sharing: { type: string, enum: [progress, doneOnly] }
    Role: { type: string, enum: [owner, member] }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string, maxLength: 500 }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    SignIn:
      type: object
      required: [userId, accessToken, refreshToken, needsOnboarding]
      properties:
        userId: { type: string, format: uuid }
        accessToken: { type: string }
        refreshToken: { type: string }
        needsOnboarding: { type: boolean }
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, pattern: '^[!-~]+$', maxLength: 2048 }
        platform: { type: string, enum: [ios, android] }
    Onboarding:
      type: object
      required: [displayName, timeZone]
      properties:
        displayName: { type: string, description: 1 to 30 code points after trimming. }
        timeZone: { type: string, description: IANA name. }
        language: { $ref: '#/components/schemas/Language' }
    Journey:
      type: object
      required:
        [
          today,
          startDate,
          currentDay,
          phase,
          currentStreak,
          bestStreak,
          freezesHeld,
          days,
          revision,
          serverNow,
          premiumPeriods,
          calendar,
        ]
      properties:
        today: { $ref: '#/components/schemas/Date' }
        startDate: { $ref: '#/components/schemas/Date' }
        currentDay: { type: integer, minimum: 1 }
        phase: { type: string, enum: [foundation, valley, momentum, identity] }
        currentStreak: { type: integer }
        bestStreak: { type: integer }
        freezesHeld: { type: integer, minimum: 0, maximum: 2 }
        days:
          type: array
          description: Oldest first. The last one is today.
          items: { $ref: '#/components/schemas/JourneyDay' }
        revision: { type: integer, format: int64, description: Never decreases. }
        serverNow: { type: string, format: date-time }
        premiumPeriods: { type: array, items: { $ref: '#/components/schemas/PremiumPeriod' } }
        calendar: { $ref: '#/components/schemas/Calendar' }
    JourneyDay:
      type: object
      required: [date, goal, count, status, freezeLimit]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        goal: { type: integer }
        count: { type: integer, minimum: 0, maximum: 1000000 }
        status: { $ref: '#/components/schemas/DayStatus' }
        freezeLimit: { type: integer, minimum: 1, maximum: 2 }
    PremiumPeriod:
      type: object
      description: Includes startsAt and excludes endsAt.
      x-go-type: rules.Period
      x-go-type-import: { path: sahar/api/internal/rules }
      required: [startsAt, endsAt]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    Calendar:
      type: object
      required: [timeZone, minimumDate, pendingTimeZone, effectiveAt, exemptDates]
      properties:
        timeZone: { type: string, description: The zone in force at serverNow. }
        minimumDate:
          type: string
          format: date
          nullable: true
          description: Lower bound of today since the last zone change took effect.
          x-go-type: rules.Date
          x-go-type-import: { path: sahar/api/internal/rules }
        pendingTimeZone: { type: string, nullable: true }
        effectiveAt: { type: string, format: date-time, nullable: true }
        exemptDates:
          type: array
          description: Dates exempted by every zone change that has taken effect.
          items: { $ref: '#/components/schemas/Date' }
    TapUpload:
      type: object
      required: [batches]
      properties:
        batches: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TapBatch' } }
        sinceRevision:
          type: integer
          format: int64
          minimum: 0
          description: Also return the dates that changed or ended after this revision; 0 returns all.
    TapBatch:
      type: object
      required: [id, date, delta]
      properties:
        id: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        delta: { type: integer, minimum: -100000, maximum: 100000 }
    TapUploadResult:
      type: object
      required: [results, journey]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/TapBatchResult' } }
        journey: { $ref: '#/components/schemas/Journey' }
    TapBatchResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [applied, duplicate, deferred] }
    Account:
      type: object
      required:
        [
          id,
          email,
          displayName,
          friendCode,
          inviteUrl,
          timeZone,
          isPremium,
          entitlement,
          language,
          sharing,
          nudgesMuted,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty before onboarding. }
        friendCode: { type: string }
        inviteUrl: { type: string }
        timeZone: { type: string, description: The last requested zone; UTC before onboarding. }
        isPremium: { type: boolean }
        entitlement:
          description: The active subscription, or null.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Entitlement' }]
        language: { $ref: '#/components/schemas/Language' }
        sharing: { $ref: '#/components/schemas/Sharing' }
        nudgesMuted: { type: boolean }
    AccountChanges:
      type: object
      properties:
        displayName: { type: string }
        timeZone: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        sharing: { $ref: '#/components/schemas/Sharing' }
        nudgesMuted: { type: boolean }
    ReminderSettings:
      type: object
      required: [reminders, skipIfDone]
      properties:
        reminders: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Reminder' } }
        skipIfDone: { type: boolean }
    Reminder:
      type: object
      required: [time, enabled]
      properties:
        time: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        enabled: { type: boolean }
    Circle:
      type: object
      required: [friends, incomingRequests, outgoingRequests]
      properties:
        friends: { type: array, items: { $ref: '#/components/schemas/Friend' } }
        incomingRequests: { type: array, items: { $ref: '#/components/schemas/IncomingRequest' } }
        outgoingRequests: { type: array, items: { $ref: '#/components/schemas/OutgoingRequest' } }
    FriendProgress:
      type: object
      description: count, goal and currentStreak are absent when the friend shares doneOnly.
      required: [id, displayName, status]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/DayStatus' }
        count: { type: integer }
        goal: { type: integer }
        currentStreak: { type: integer }
    Friend:
      allOf:
        - $ref: '#/components/schemas/FriendProgress'
        - type: object
          required: [isNudged]
          properties:
            isNudged: { type: boolean }
    IncomingRequest:
      type: object
      required: [id, displayName, userId]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        userId: { type: string, format: uuid }
    OutgoingRequest:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    FriendCodeInput:
      type: object
      required: [friendCode]
      properties:
        friendCode: { type: string, maxLength: 500, description: The code as typed or a link. }
    FriendRequestResult:
      type: object
      required: [status, displayName]
      properties:
        status: { type: string, enum: [pending, accepted] }
        displayName: { type: string }
    BlockList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
    BlockedUser:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    Report:
      type: object
      description: Exactly one of userId and groupId is required.
      required: [reason]
      properties:
        userId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        reason: { type: string, enum: [name, photo, harassment, other] }
        comment: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    NudgeRequest:
      type: object
      required: [toUserId]
      properties:
        toUserId: { type: string, format: uuid }
    Nudge:
      type: object
      required: [id, fromDisplayName, groupName, sentAt]
      properties:
        id: { type: string, format: uuid }
        fromDisplayName: { type: string }
        groupName: { type: string, nullable: true }
        sentAt: { type: string, format: date-time }
    NudgeList:
      type: object
      required: [nudges]
      properties:
        nudges: { type: array, items: { $ref: '#/components/schemas/Nudge' } }
    SeenNudges:
      type: object
      required: [ids]
      properties:
        ids: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
    ReceiptSubmission:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1 }
        keepHolder:
          type: boolean
          description: Answer invalid_receipt instead of moving the subscription from another account.
          x-go-type-skip-optional-pointer: true
    Entitlement:
      type: object
      required: [productId, expiresAt, inTrial]
      properties:
        productId: { type: string }
        expiresAt: { type: string, format: date-time }
        inTrial: { type: boolean }
    GroupList:
      type: object
      required: [groups]
      properties:
        groups: { type: array, items: { $ref: '#/components/schemas/GroupSummary' } }
    GroupSummary:
      type: object
      required: [id, name, role, memberCount, completedCount, photoVersion]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        memberCount: { type: integer }
        completedCount: { type: integer }
        photoVersion: { type: string, format: uuid, nullable: true }
    Group:
      type: object
      required:
        [id, name, inviteCode, inviteUrl, role, isMuted, hasNudgedToday, photoVersion, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        inviteCode: { type: string }
        inviteUrl: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isMuted: { type: boolean }
        hasNudgedToday: { type: boolean }
        photoVersion: { type: string, format: uuid, nullable: true }
        members: { type: array, items: { $ref: '#/components/schemas/GroupMember' } }
    GroupMember:
      type: object
      required: [id, displayName, role, isCompleted]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isCompleted: { type: boolean }
    GroupName:
      type: object
      required: [name]
      properties:
        name: { type: string, description: 1 to 40 code points after trimming. }
    InviteCodeInput:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { type: string, maxLength: 500, description: The code as typed or a link. }
    GroupPreview:
      type: object
      required: [name, memberCount, isFull, groupId]
      properties:
        name: { type: string }
        memberCount: { type: integer }
        isFull: { type: boolean }
        groupId: { type: string, format: uuid, nullable: true, description: Set only for a member. }
    OwnerTransfer:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    GroupMute:
      type: object
      required: [isMuted]
      properties:
        isMuted: { type: boolean }
    GroupNudgeResult:
      type: object
      required: [nudgedCount]
      properties:
        nudgedCount: { type: integer }
    GroupPhotoVersion:
      type: object
      required: [photoVersion]
      properties:
        photoVersion: { type: string, format: uuid }
