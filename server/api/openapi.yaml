openapi: 3.0.3
info:
  title: Dunlin API
  version: 1.0.0
  description: >-
    Fields are absent when they have no value. A resource outside the caller's access scope is 404.
    JSON bodies are limited to 1 MB.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      security: []
      responses:
        '200': { description: The process is alive. }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      security: []
      responses:
        '200': { description: PostgreSQL and Redis answer. }
        default: { $ref: '#/components/responses/Error' }

  /auth/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Emails a 6-digit code and a magic link, valid for 10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchanges a code for a session, creating the user on first sign-in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    get:
      operationId: getMagicLinkPage
      tags: [auth]
      summary: Serves a page that opens `dunlin://sign-in?email=&code=`. Consumes nothing.
      security: []
      parameters:
        - { name: email, in: query, required: true, schema: { type: string, maxLength: 320 } }
        - { name: code, in: query, required: true, schema: { type: string, pattern: '^[0-9]{6}$' } }
        - { name: locale, in: query, schema: { $ref: '#/components/schemas/Locale' } }
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: revokeSession
      tags: [auth]
      summary: Revokes the caller's session and its push registration.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [user]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [user]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      tags: [user]
      summary: Revokes all sessions, disconnects all mailboxes and starts the purge.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/tone:
    put:
      operationId: learnTone
      tags: [user]
      summary: Derives toneProfile from 1 to 3 sent emails. The samples are not stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ToneRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/tone-samples:
    get:
      operationId: listToneSamples
      tags: [user]
      summary: Lists recent emails sent from the caller's own mailboxes that have AI enabled.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ToneSampleList' }
        default: { $ref: '#/components/responses/Error' }

  /mailboxes:
    get:
      operationId: listMailboxes
      tags: [mailboxes]
      summary: Lists the caller's own and shared mailboxes, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MailboxList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMailbox
      tags: [mailboxes]
      summary: Tests the IMAP and SMTP settings, then connects the mailbox.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MailboxCreation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mailbox' }
        default: { $ref: '#/components/responses/Error' }
  /mailboxes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateMailbox
      tags: [mailboxes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MailboxUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mailbox' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMailbox
      tags: [mailboxes]
      summary: Deletes the mailbox and its mail from Dunlin, and nothing at the provider.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /mailboxes/{id}/connection:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: reconnectMailbox
      tags: [mailboxes]
      summary: Tests and replaces the settings of an IMAP mailbox.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectionSettings' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mailbox' }
        default: { $ref: '#/components/responses/Error' }
  /mailbox-syncs:
    post:
      operationId: requestSync
      tags: [mailboxes]
      summary: Requests a sync of each of the caller's mailboxes and returns without waiting.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /oauth/providers:
    get:
      operationId: listOauthProviders
      tags: [oauth]
      summary: Lists the providers that this deployment has configured.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OauthProviderList' }
        default: { $ref: '#/components/responses/Error' }
  /oauth/authorizations:
    post:
      operationId: startOauthAuthorization
      tags: [oauth]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OauthAuthorizationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OauthAuthorization' }
        default: { $ref: '#/components/responses/Error' }
  /oauth/callback:
    get:
      operationId: redirectOauthCallback
      tags: [oauth]
      summary: Redirects to `dunlin://oauth` with the fields of OauthCompletion in the query.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: code, in: query, schema: { type: string, maxLength: 8000 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
        - { name: error_description, in: query, schema: { type: string, maxLength: 4000 } }
      responses:
        '302':
          description: The redirect to the app.
          headers:
            Location: { required: true, schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
  /oauth/completions:
    post:
      operationId: completeOauthAuthorization
      tags: [oauth]
      summary: Exchanges the code and connects the mailbox. `state` must belong to the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OauthCompletion' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mailbox' }
        default: { $ref: '#/components/responses/Error' }

  /threads:
    get:
      operationId: listThreads
      tags: [threads]
      summary: Lists threads, newest first. An absent filter matches everything.
      description: A thread with returnedAt is sorted by it, and any other by lastMessageAt.
      parameters:
        - { name: tab, in: query, schema: { $ref: '#/components/schemas/ThreadTab' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ThreadStatus' } }
        - { name: mailboxId, in: query, schema: { type: string, format: uuid } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - name: followUpState
          in: query
          description: The awaiting states exclude snoozed, trashed and spam threads, and snoozed follow-ups.
          schema: { $ref: '#/components/schemas/FollowUpState' }
        - { name: hasOutgoing, in: query, description: True selects the Sent view., schema: { type: boolean } }
        - { name: teamId, in: query, schema: { type: string, format: uuid } }
        - { name: assigneeUserId, in: query, schema: { type: string, format: uuid } }
        - name: excludeTeammates
          in: query
          description: True leaves out the threads that are assigned to somebody else.
          schema: { type: boolean }
        - name: query
          in: query
          allowEmptyValue: true
          description: Any text. Every word must match a prefix of a word in the thread.
          schema: { type: string, maxLength: 1000 }
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Error' }
  /thread-counts:
    get:
      operationId: getThreadCounts
      tags: [threads]
      parameters:
        - { name: mailboxId, in: query, schema: { type: string, format: uuid } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadCounts' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getThread
      tags: [threads]
      summary: Returns the thread and its messages. The ID of a merged thread still resolves.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateThread
      tags: [threads]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/triage:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: requestTriage
      tags: [triage]
      summary: Moves a `deferred` or `failed` thread to `pending`; otherwise changes nothing.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/unsubscribe:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: unsubscribeFromThread
      tags: [threads]
      summary: Unsubscribes by RFC 8058, or returns the link for the user to open.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnsubscribeResult' }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadAttachment
      tags: [threads]
      responses:
        '200':
          description: The file's bytes.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /sorting-rules:
    get:
      operationId: listSortingRules
      tags: [triage]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SortingRuleList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveSortingRule
      tags: [triage]
      summary: Creates the sender's rule for the mailbox's owner, or sets the given fields on it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SortingRuleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SortingRule' }
        default: { $ref: '#/components/responses/Error' }
  /sorting-rules/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteSortingRule
      tags: [triage]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /threads/{id}/reply-suggestions:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: suggestReplies
      tags: [suggestions]
      summary: Returns 3 replies, or 3 nudges when the last message that a person wrote is outgoing.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplySuggestionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestionList' }
        default: { $ref: '#/components/responses/Error' }
  /draft-suggestions:
    post:
      operationId: suggestDrafts
      tags: [suggestions]
      summary: Returns 3 bodies for a new email.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftSuggestionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestionList' }
        default: { $ref: '#/components/responses/Error' }

  /threads/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listComments
      tags: [comments]
      summary: Lists the internal comments of a team thread, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      tags: [comments]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/activities:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listActivities
      tags: [comments]
      summary: Lists the assignments and sent replies of a team thread, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityList' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/typing:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: announceTyping
      tags: [comments]
      summary: Sends a `typing` event to the thread's other team members.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /drafts:
    get:
      operationId: listDrafts
      tags: [drafts]
      summary: Lists the caller's drafts that are not `sent`, newest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DraftList' }
        default: { $ref: '#/components/responses/Error' }
  /drafts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDraft
      tags: [drafts]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveDraft
      tags: [drafts]
      summary: The client creates the ID. Changes nothing unless the draft is new or `editing`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraft
      tags: [drafts]
      summary: Discards an `editing` or `failed` draft and its uploads.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /drafts/{id}/attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: attachmentId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: uploadDraftAttachment
      tags: [drafts]
      summary: Safe to repeat. A draft's attachments are limited to 25,000,000 bytes in total.
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 255 } }
        - { name: mime, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 255 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraftAttachment
      tags: [drafts]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /drafts/{id}/send:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: sendDraft
      tags: [drafts]
      summary: Moves `editing` to `queued`. Repeating it sends nothing more and succeeds.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendOptions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }
  /drafts/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: retryDraft
      tags: [drafts]
      summary: Moves `failed` to `queued`. After `alreadyAnswered` it means "send anyway".
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }
  /drafts/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelDraft
      tags: [drafts]
      summary: Moves `queued` or `failed` to `editing`. 409 once the draft is `sending` or `sent`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }

  /teams:
    get:
      operationId: listTeams
      tags: [teams]
      summary: Lists the teams in which the caller is active.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTeam
      tags: [teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }
  /teams/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: renameTeam
      tags: [teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }
  /teams/{id}/workload:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTeamWorkload
      tags: [teams]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamWorkload' }
        default: { $ref: '#/components/responses/Error' }
  /teams/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: inviteMember
      tags: [teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
  /teams/{id}/join:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: joinTeam
      tags: [teams]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateMembership
      tags: [teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMembership
      tags: [teams]
      summary: Removes a member or revokes an invitation (admins), or leaves or declines (its holder).
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      tags: [teams]
      summary: Lists the open invitations for the caller's address.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }

  /recipients:
    get:
      operationId: suggestRecipients
      tags: [contacts]
      summary: Lists up to 20 addresses from past mail whose name or address matches.
      parameters:
        - { name: query, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 320 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressList' }
        default: { $ref: '#/components/responses/Error' }
  /mailboxes/{id}/contact:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: address, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 320 } }
    get:
      operationId: getContact
      tags: [contacts]
      summary: Returns the contact as the mailbox's owner, a user or a team, knows them.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactOverview' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateContact
      tags: [contacts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactOverview' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: Lists the caller's unacknowledged notifications, oldest first.
      description: Leaves out those that the push relay has already sent to this session's device.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/acknowledge:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acknowledgeNotification
      tags: [notifications]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/push-registration:
    put:
      operationId: registerPushDevice
      tags: [notifications]
      summary: Binds a device token to the caller's session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRegistration' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterPushDevice
      tags: [notifications]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: WebSocket. The client's first frame is EventAuthentication; server frames are ServerEvent.
      description: An invalid or revoked session closes the connection with code 4401.
      security: []
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Error:
      description: An error, with the usual HTTP status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English that is never shown to users. }
        fields:
          type: object
          description: Maps a field name to the cause of its rejection.
          additionalProperties: { $ref: '#/components/schemas/ErrorCode' }
    ErrorCode:
      type: string
      enum:
        # General
        - internal
        - unavailable
        - unauthorized
        - forbidden
        - notFound
        - invalidRequest
        - requestTooLarge
        - rateLimited
        # Fields
        - required
        - invalidValue
        - tooLong
        - outOfRange
        - invalidEmail
        - invalidHost
        # Sign-in
        - codeIncorrect
        - codeExpired
        - tooManyAttempts
        - tooManyCodes
        - emailDeliveryFailed
        # Mailboxes
        - mailboxLimitReached
        - mailboxAlreadyConnected
        - imapHostNotAllowed
        - imapUnreachable
        - imapTlsFailed
        - imapAuthFailed
        - imapDisabled
        - imapFolderNameInvalid
        - smtpHostNotAllowed
        - smtpUnreachable
        - smtpTlsFailed
        - smtpAuthFailed
        - smtpDisabled
        - providerThrottled
        - providerNotConfigured
        - oauthCancelled
        - oauthScopeMissing
        - oauthAdminApprovalRequired
        - oauthExpired
        - oauthAccountMismatch
        - oauthFailed
        - reconnectRequired
        # Threads and AI
        - assigneeNotMember
        - aiUnavailable
        - aiDisabled
        # Sending
        - noRecipients
        - tooManyRecipients
        - attachmentsTooLarge
        - attachmentMissing
        - draftNotEditable
        - recipientRejected
        - messageRejected
        - mayHaveBeenSent
        - alreadyAnswered
        # Teams and contacts
        - alreadyMember
        - tooManyInvitations
        - lastAdmin

    Locale: { type: string, minLength: 2, maxLength: 35, description: A BCP 47 language tag. }
    Address:
      type: object
      required: [address]
      properties:
        name: { type: string }
        address: { type: string }
    AddressList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
        locale: { $ref: '#/components/schemas/Locale' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required: [id, email, displayName, locale, summariesEnabled, mutedNotificationKinds, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        toneProfile: { type: string }
        summariesEnabled: { type: boolean }
        defaultMailboxId: { type: string, format: uuid }
        mutedNotificationKinds: { type: array, items: { $ref: '#/components/schemas/NotificationKind' } }
        createdAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        locale: { $ref: '#/components/schemas/Locale' }
        toneProfile: { type: string, maxLength: 2000 }
        summariesEnabled: { type: boolean }
        defaultMailboxId: { type: string, format: uuid }
        mutedNotificationKinds:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/NotificationKind' }
    ToneRequest:
      type: object
      required: [samples]
      properties:
        samples:
          type: array
          minItems: 1
          maxItems: 3
          items: { type: string, minLength: 1, maxLength: 8000 }
    ToneSample:
      type: object
      required: [messageId, subject, to, text, sentAt]
      properties:
        messageId: { type: string, format: uuid }
        subject: { type: string }
        to: { type: array, items: { $ref: '#/components/schemas/Address' } }
        text: { type: string, maxLength: 8000, description: The body without its quoted history. }
        sentAt: { type: string, format: date-time }
    ToneSampleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ToneSample' } }

    MailboxProvider: { type: string, enum: [gmail, outlook, imap] }
    SyncState: { type: string, enum: [connecting, syncing, ok, authError, error] }
    Mailbox:
      type: object
      required: [id, provider, address, label, aliases, aiEnabled, canSend, canManage, useTls, syncState]
      properties:
        id: { type: string, format: uuid }
        ownerUserId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        connectedByUserId: { type: string, format: uuid, description: A shared mailbox stops syncing when this user leaves its team. }
        provider: { $ref: '#/components/schemas/MailboxProvider' }
        address: { type: string }
        label: { type: string }
        senderName: { type: string }
        signature: { type: string }
        aliases: { type: array, items: { type: string } }
        aiEnabled: { type: boolean }
        canSend: { type: boolean, description: False when the provider has disabled SMTP. }
        canManage: { type: boolean, description: The caller owns it or is an admin of its team. }
        username: { type: string }
        imapHost: { type: string }
        imapPort: { type: integer }
        useTls: { type: boolean }
        smtpUsername: { type: string }
        smtpHost: { type: string }
        smtpPort: { type: integer }
        smtpUseTls: { type: boolean }
        syncState: { $ref: '#/components/schemas/SyncState' }
        syncErrorCode: { $ref: '#/components/schemas/ErrorCode' }
        syncProgress: { $ref: '#/components/schemas/SyncProgress' }
        lastSyncAt: { type: string, format: date-time }
    SyncProgress:
      type: object
      required: [syncedCount, totalCount]
      properties:
        syncedCount: { type: integer }
        totalCount: { type: integer }
    MailboxList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Mailbox' } }
    ConnectionSettings:
      type: object
      description: A true TLS flag means implicit TLS, a false one mandatory STARTTLS.
      required: [username, password, imapHost, imapPort, useTls, smtpHost, smtpPort, smtpUseTls]
      properties:
        username: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string, minLength: 1, maxLength: 1000 }
        imapHost: { type: string, minLength: 1, maxLength: 255 }
        imapPort: { type: integer, minimum: 1, maximum: 65535 }
        useTls: { type: boolean }
        smtpUsername: { type: string, maxLength: 320, description: Defaults to username. }
        smtpHost: { type: string, minLength: 1, maxLength: 255 }
        smtpPort: { type: integer, minimum: 1, maximum: 65535 }
        smtpUseTls: { type: boolean }
    MailboxCreation:
      allOf:
        - $ref: '#/components/schemas/ConnectionSettings'
        - type: object
          required: [address]
          properties:
            address: { type: string, maxLength: 320 }
            teamId: { type: string, format: uuid }
    MailboxUpdate:
      type: object
      properties:
        label: { type: string, minLength: 1, maxLength: 20 }
        senderName: { type: string, maxLength: 100 }
        signature: { type: string, maxLength: 2000 }
        aliases: { type: array, maxItems: 20, items: { type: string, maxLength: 320 } }
        aiEnabled: { type: boolean }

    OauthProvider: { type: string, enum: [gmail, outlook] }
    OauthProviderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OauthProvider' } }
    OauthAuthorizationRequest:
      type: object
      required: [provider]
      properties:
        provider: { $ref: '#/components/schemas/OauthProvider' }
        teamId: { type: string, format: uuid }
        mailboxId: { type: string, format: uuid, description: The mailbox to reconnect. }
        sharedAddress:
          type: string
          maxLength: 320
          description: A Microsoft 365 shared mailbox to open as the delegate who signs in.
    OauthAuthorization:
      type: object
      required: [url]
      properties:
        url: { type: string }
    OauthCompletion:
      type: object
      required: [state]
      properties:
        state: { type: string, maxLength: 200 }
        code: { type: string, maxLength: 8000 }
        error: { type: string, maxLength: 200 }
        errorDescription: { type: string, maxLength: 4000 }

    Category: { type: string, enum: [personal, work, newsletter, notification, finance, other] }
    Priority: { type: string, enum: [high, normal, low] }
    ThreadStatus: { type: string, enum: [open, archived, snoozed, trashed, spam] }
    ThreadTab: { type: string, enum: [priority, other, assigned, unassigned] }
    TriageState: { type: string, enum: [pending, done, failed, deferred] }
    FollowUpState: { type: string, enum: [none, awaitingMe, awaitingThem, done] }
    Thread:
      type: object
      required:
        - id
        - mailboxId
        - subject
        - correspondent
        - participants
        - snippet
        - lastMessageId
        - lastMessageAt
        - messageCount
        - hasAttachments
        - hasOutgoing
        - isRead
        - category
        - priority
        - isCategoryManual
        - isPriorityManual
        - openQuestions
        - triageState
        - status
        - followUpState
      properties:
        id: { type: string, format: uuid }
        mailboxId: { type: string, format: uuid }
        subject: { type: string }
        correspondent: { $ref: '#/components/schemas/Address' }
        participants: { type: array, items: { $ref: '#/components/schemas/Address' } }
        snippet: { type: string, description: The start of the newest message's own text. }
        lastMessageId: { type: string, format: uuid }
        lastMessageAt: { type: string, format: date-time }
        isLastMessageOutgoing: { type: boolean }
        messageCount: { type: integer }
        hasAttachments: { type: boolean }
        hasOutgoing: { type: boolean }
        isRead: { type: boolean }
        category: { $ref: '#/components/schemas/Category' }
        priority: { $ref: '#/components/schemas/Priority' }
        isCategoryManual: { type: boolean }
        isPriorityManual: { type: boolean }
        isPriorityFromRule: { type: boolean, description: A sorting rule set the priority. }
        priorityReason: { type: string }
        summary: { type: string }
        summaryLang: { type: string }
        openQuestions:
          type: array
          description: What the last message that a person wrote asks of its recipient.
          items: { type: string }
        triageState: { $ref: '#/components/schemas/TriageState' }
        status: { $ref: '#/components/schemas/ThreadStatus' }
        snoozeUntil: { type: string, format: date-time }
        returnedAt: { type: string, format: date-time, description: When a snooze ended. Absent once newer mail has arrived. }
        assigneeUserId: { type: string, format: uuid }
        followUpState: { $ref: '#/components/schemas/FollowUpState' }
        followUpSince: { type: string, format: date-time }
        followUpSnoozeUntil: { type: string, format: date-time }
    ThreadList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string }
    ThreadDetail:
      allOf:
        - $ref: '#/components/schemas/Thread'
        - type: object
          required: [messages, canUnsubscribe]
          properties:
            messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
            canUnsubscribe: { type: boolean }
    ThreadUpdate:
      type: object
      properties:
        category: { $ref: '#/components/schemas/Category' }
        priority: { $ref: '#/components/schemas/Priority' }
        status: { $ref: '#/components/schemas/ThreadStatus' }
        snoozeUntil: { type: string, format: date-time }
        isRead: { type: boolean }
        followUpState: { $ref: '#/components/schemas/FollowUpState' }
        followUpSnoozeUntil: { type: string, format: date-time, nullable: true }
        assigneeUserId: { type: string, format: uuid, nullable: true, description: Null unassigns. }
        lastSeenMessageId:
          type: string
          format: uuid
          description: Changes to status, isRead and followUpState are skipped when newer mail has arrived.
    ThreadCounts:
      type: object
      description: Unread threads per tab, and open follow-ups.
      required: [priority, other, assigned, unassigned, followUps]
      properties:
        priority: { type: integer }
        other: { type: integer }
        assigned: { type: integer }
        unassigned: { type: integer }
        followUps: { type: integer }
    MessageDirection: { type: string, enum: [in, out] }
    MessageNotice: { type: string, enum: [tooLarge, tooComplex, unparsable, headersOnly] }
    Message:
      type: object
      required:
        - id
        - threadId
        - from
        - to
        - cc
        - replyTo
        - subject
        - sentAt
        - direction
        - isRead
        - isAutomatic
        - snippet
        - bodyText
        - bodyHtml
        - isPlainText
        - hasQuotedHistory
        - hasRemoteImages
        - hasOwnColors
        - trackerCount
        - attachments
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        providerMessageId: { type: string, description: The Message-ID without angle brackets. }
        draftId: { type: string, format: uuid, description: The draft that this message was sent from. }
        from: { $ref: '#/components/schemas/Address' }
        to: { type: array, items: { $ref: '#/components/schemas/Address' } }
        cc: { type: array, items: { $ref: '#/components/schemas/Address' } }
        replyTo: { type: array, items: { $ref: '#/components/schemas/Address' } }
        subject: { type: string }
        sentAt: { type: string, format: date-time }
        direction: { $ref: '#/components/schemas/MessageDirection' }
        isRead: { type: boolean }
        isAutomatic: { type: boolean, description: 'An automatic reply, a bounce or other generated mail.' }
        snippet: { type: string }
        bodyText: { type: string }
        newText: { type: string, description: bodyText without its quoted history; present for plain text that has one. }
        bodyHtml:
          type: string
          description: >-
            A sanitized fragment. Inline images are data URIs, tracking pixels are removed, and quoted
            history has the class `dunlin-quote`. The client blocks the remaining remote images by CSP.
        isPlainText: { type: boolean, description: The email has no HTML part; bodyHtml is its escaped text. }
        hasQuotedHistory: { type: boolean }
        hasRemoteImages: { type: boolean }
        hasOwnColors: { type: boolean, description: The HTML sets a background and so needs a light canvas. }
        trackerCount: { type: integer }
        notice: { $ref: '#/components/schemas/MessageNotice' }
        bouncedRecipients: { type: array, items: { type: string } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
    Attachment:
      type: object
      required: [id, name, mime, size]
      properties:
        id: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        draftId: { type: string, format: uuid }
        name: { type: string }
        mime: { type: string }
        size: { type: integer, format: int64 }
    UnsubscribeResult:
      type: object
      required: [isUnsubscribed]
      properties:
        isUnsubscribed: { type: boolean }
        url: { type: string, description: 'The http, https or mailto link to open when isUnsubscribed is false.' }

    SortingRule:
      type: object
      required: [id, senderAddress]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        senderAddress: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        priority: { $ref: '#/components/schemas/Priority' }
    SortingRuleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SortingRule' } }
    SortingRuleInput:
      type: object
      required: [mailboxId, senderAddress]
      properties:
        mailboxId: { type: string, format: uuid }
        senderAddress: { type: string, maxLength: 320 }
        category: { $ref: '#/components/schemas/Category' }
        priority: { $ref: '#/components/schemas/Priority' }

    ReplySuggestionRequest:
      type: object
      properties:
        instruction: { type: string, maxLength: 1000 }
    DraftSuggestionRequest:
      type: object
      required: [mailboxId, instruction]
      properties:
        mailboxId: { type: string, format: uuid }
        instruction: { type: string, minLength: 1, maxLength: 1000 }
        subject: { type: string, maxLength: 998 }
        to: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Address' } }
    Suggestion:
      type: object
      required: [label, body, unverifiedDetails, unansweredQuestions]
      properties:
        label: { type: string, description: The approach in a few words. }
        body: { type: string, description: At most 120 words. }
        unverifiedDetails:
          type: array
          description: Amounts, links and addresses in body that are in neither the thread nor the instruction.
          items: { type: string }
        unansweredQuestions:
          type: array
          description: The thread's openQuestions that body leaves open.
          items: { type: string }
    SuggestionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }

    Teammate:
      type: object
      description: Absent from a comment or activity when the account is deleted.
      required: [userId, displayName, email]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
    Comment:
      type: object
      required: [id, threadId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        authorUserId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Teammate' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    CommentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
    CommentInput:
      type: object
      required: [text]
      properties:
        id: { type: string, format: uuid, description: A client-made ID makes the request safe to repeat. }
        text: { type: string, minLength: 1, maxLength: 2000 }
        mentionedUserIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    ActivityKind: { type: string, enum: [assigned, unassigned, replied] }
    Activity:
      type: object
      required: [id, kind, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        actor: { $ref: '#/components/schemas/Teammate' }
        assignee: { $ref: '#/components/schemas/Teammate' }
        createdAt: { type: string, format: date-time }
    ActivityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Activity' } }

    DraftKind: { type: string, enum: [new, reply, forward] }
    DraftOrigin: { type: string, enum: [user, ai, share] }
    SendState: { type: string, enum: [editing, queued, sending, sent, failed] }
    DraftInput:
      type: object
      required: [mailboxId, to, subject, body, origin]
      properties:
        mailboxId: { type: string, format: uuid }
        fromAddress: { type: string, maxLength: 320, description: The mailbox's address or one of its aliases. }
        threadId: { type: string, format: uuid, description: Makes kind default to `reply`. }
        kind: { $ref: '#/components/schemas/DraftKind' }
        sourceMessageId:
          type: string
          format: uuid
          description: >-
            The message replied to or forwarded. For a reply it defaults to the newest seen message
            that the first recipient sent or received.
        lastSeenMessageId:
          type: string
          format: uuid
          description: In a shared mailbox, a reply by somebody else after this message fails the draft.
        forwardedAttachmentIds:
          type: array
          description: Attachments of the source message to forward. Absent means all.
          maxItems: 1000
          items: { type: string, format: uuid }
        to: { type: array, items: { $ref: '#/components/schemas/Address' } }
        cc: { type: array, items: { $ref: '#/components/schemas/Address' } }
        bcc: { type: array, items: { $ref: '#/components/schemas/Address' } }
        subject: { type: string, maxLength: 998 }
        body: { type: string, description: Plain text with the signature. The server adds the quote. }
        origin: { $ref: '#/components/schemas/DraftOrigin' }
    Draft:
      allOf:
        - $ref: '#/components/schemas/DraftInput'
        - type: object
          required: [id, attachments, sendState, updatedAt]
          properties:
            id: { type: string, format: uuid }
            attachments:
              type: array
              description: Uploads (with draftId) and forwarded attachments (with messageId).
              items: { $ref: '#/components/schemas/Attachment' }
            sendState: { $ref: '#/components/schemas/SendState' }
            sendAt: { type: string, format: date-time }
            error: { $ref: '#/components/schemas/ErrorCode' }
            rejectedRecipients: { type: array, items: { type: string } }
            updatedAt: { type: string, format: date-time }
    DraftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Draft' } }
    SendOptions:
      type: object
      properties:
        sendAt: { type: string, format: date-time, description: Absent means now. }
        attachmentIds:
          type: array
          description: The uploads to send; other uploads are discarded. 409 when one is missing.
          maxItems: 1000
          items: { type: string, format: uuid }

    TeamRole: { type: string, enum: [admin, member] }
    MembershipStatus: { type: string, enum: [invited, active] }
    Team:
      type: object
      required: [id, name, role, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdBy: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/TeamRole' }
        members: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    TeamList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Team' } }
    TeamInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    Membership:
      type: object
      required: [id, teamId, email, role, status]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/TeamRole' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
    MembershipUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/TeamRole' }
    InvitationInput:
      type: object
      required: [email, role]
      properties:
        email: { type: string, maxLength: 320 }
        role: { $ref: '#/components/schemas/TeamRole' }
    Invitation:
      type: object
      required: [membershipId, teamId, teamName, role]
      properties:
        membershipId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        teamName: { type: string }
        inviterName: { type: string }
        role: { $ref: '#/components/schemas/TeamRole' }
    InvitationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
    TeamWorkload:
      type: object
      required: [members, unassignedCount]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/MemberWorkload' } }
        unassignedCount: { type: integer }
        oldestUnansweredThread: { $ref: '#/components/schemas/Thread' }
    MemberWorkload:
      type: object
      required: [userId, openCount]
      properties:
        userId: { type: string, format: uuid }
        openCount: { type: integer }

    Contact:
      type: object
      required: [id, ownerScope, emails]
      properties:
        id: { type: string, format: uuid }
        ownerScope: { type: string, format: uuid, description: The ID of the user or team that owns it. }
        name: { type: string }
        emails: { type: array, items: { type: string } }
        organization: { type: string }
        note: { type: string }
        firstSeenAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
    ContactOverview:
      type: object
      required: [contact, threadCount, recentThreads, followUpThreads, assignedThreads]
      properties:
        contact: { $ref: '#/components/schemas/Contact' }
        threadCount: { type: integer }
        recentThreads: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        followUpThreads: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        assignedThreads: { type: array, items: { $ref: '#/components/schemas/Thread' } }
    ContactUpdate:
      type: object
      properties:
        name: { type: string, maxLength: 100 }
        organization: { type: string, maxLength: 100 }
        note: { type: string, maxLength: 2000 }
        emails:
          type: array
          description: Replaces the addresses. A contact that already holds one of them is merged in.
          minItems: 1
          maxItems: 20
          items: { type: string, maxLength: 320 }

    NotificationKind:
      type: string
      enum: [assigned, mentioned, assignedThreadMessage, priorityMail, snoozeEnded, sendFailed, reconnectRequired]
    UserNotification:
      type: object
      required: [id, kind, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string, description: In the user's locale. }
        body: { type: string }
        threadId: { type: string, format: uuid }
        draftId: { type: string, format: uuid }
        mailboxId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserNotification' } }
    PushPlatform: { type: string, enum: [ios, android] }
    PushRegistration:
      type: object
      required: [deviceToken, platform]
      properties:
        deviceToken: { type: string, minLength: 1, maxLength: 2000 }
        platform: { $ref: '#/components/schemas/PushPlatform' }

    EventAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    ServerEventType:
      type: string
      enum:
        - ready
        - threadsChanged # mailboxId, threadIds
        - mailboxChanged # mailboxId; also sent when it is removed
        - draftChanged # draftId
        - commentsChanged # threadId; also sent for a new activity
        - typing # threadId, userId
        - teamChanged # teamId; also sent to an invited or removed user
        - contactChanged # mailboxId
        - notificationCreated # notificationId, and threadId when it has one
        - userChanged
    ServerEvent:
      type: object
      description: Carries IDs only; the client refetches what they name.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ServerEventType' }
        mailboxId: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        threadIds: { type: array, items: { type: string, format: uuid } }
        draftId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        notificationId: { type: string, format: uuid }
