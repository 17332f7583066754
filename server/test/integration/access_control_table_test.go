package integration

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func expectForEverybody(status int) accessStatuses {
	return accessStatuses{status, status, status, status, status}
}

func expectForMembers(status int) accessStatuses {
	return accessStatuses{404, 404, 404, status, status}
}

func expectForAdmins(status int) accessStatuses { return accessStatuses{404, 404, 404, 403, status} }

// expectForOwner is for a resource that belongs to the admin personally.
func expectForOwner(status int) accessStatuses { return accessStatuses{404, 404, 404, 404, status} }

func repeatRequest(path string, body any) func() accessRequest {
	return func() accessRequest { return accessRequest{path, body} }
}

// listCases ends with the operations that change who the callers are.
func (f accessFixture) listCases() []accessCase {
	return slices.Concat(f.listAccountCases(), f.listMailboxCases(), f.listThreadCases(), f.listDraftCases(), f.listTeamCases(), []accessCase{
		{"joinTeam", accessStatuses{404, 200, 404, 200, 200}, repeatRequest("/teams/"+f.ID.String()+"/join", nil)},
		{"revokeSession", expectForEverybody(204), repeatRequest("/auth/sign-out", nil)},
		{"deleteCurrentUser", expectForEverybody(200), f.signInAgain},
	})
}

func (f accessFixture) signInAgain() accessRequest {
	for _, caller := range []*apiclient.Client{f.stranger, f.invited, f.removed, f.Member, f.Admin} {
		token, _, err := f.h.Services.Auth.CreateSession(f.h.T.Context(), caller.User.Email, "en")
		require.NoError(f.h.T, err)
		caller.Token = token
	}
	return accessRequest{path: "/me"}
}

func (f accessFixture) listAccountCases() []accessCase {
	return []accessCase{
		{"getHealth", expectForEverybody(200), repeatRequest("/healthz", nil)},
		{"getReadiness", expectForEverybody(200), repeatRequest("/readyz", nil)},
		{"streamEvents", expectForEverybody(400), repeatRequest("/events", nil)},
		{"requestSignInCode", expectForEverybody(204), repeatRequest("/auth/request", api.SignInCodeRequest{Email: newUniqueAddress()})},
		{"verifySignInCode", expectForEverybody(400), repeatRequest("/auth/verify", api.SignInVerification{Email: f.Admin.User.Email, Code: "000000"})},
		{"getMagicLinkPage", expectForEverybody(200), repeatRequest("/auth/link?email=a@example.com&code=000000", nil)},
		{"getCurrentUser", expectForEverybody(200), repeatRequest("/me", nil)},
		{"updateCurrentUser", expectForMembers(200), repeatRequest("/me", api.UserUpdate{DefaultMailboxID: &f.Mailbox.ID})},
		{"learnTone", expectForEverybody(200), repeatRequest("/me/tone", api.ToneRequest{Samples: []string{"Hi, thanks."}})},
		{"listToneSamples", expectForEverybody(200), repeatRequest("/me/tone-samples", nil)},
		{"registerPushDevice", expectForEverybody(204), repeatRequest("/me/push-registration", api.PushRegistration{DeviceToken: "token", Platform: api.PushPlatformIos})},
		{"unregisterPushDevice", expectForEverybody(204), repeatRequest("/me/push-registration", nil)},
		{"acknowledgeNotification", expectForOwner(204), func() accessRequest {
			postComment(f.Team, f.Member, api.CommentInput{Text: accessSecret, MentionedUserIDs: []uuid.UUID{f.Admin.User.ID}})
			return accessRequest{path: "/notifications/" + f.Admin.WaitForNotification(api.NotificationKindMentioned).ID.String() + "/acknowledge"}
		}},
		{"listNotifications", expectForEverybody(200), repeatRequest("/notifications", nil)},
	}
}

func (f accessFixture) listMailboxCases() []accessCase {
	mailboxPath := "/mailboxes/" + f.Mailbox.ID.String()
	contactPath := mailboxPath + "/contact?address=" + f.Thread.Correspondent.Address
	rule := api.SortingRuleInput{MailboxID: f.Mailbox.ID, SenderAddress: f.Thread.Correspondent.Address, Category: new(api.CategoryFinance)}
	return []accessCase{
		{"listMailboxes", expectForEverybody(200), repeatRequest("/mailboxes", nil)},
		{"requestSync", expectForEverybody(204), repeatRequest("/mailbox-syncs", nil)},
		{"createMailbox", expectForAdmins(200), func() accessRequest {
			creation := addMailAccount(f.h, newUniqueAddress())
			creation.TeamID = &f.ID
			return accessRequest{"/mailboxes", creation}
		}},
		{"updateMailbox", expectForAdmins(200), repeatRequest(mailboxPath, api.MailboxUpdate{Label: new("Help")})},
		{"reconnectMailbox", expectForAdmins(200), repeatRequest(mailboxPath+"/connection", harness.NewMailboxCreation(f.Mailbox.Account))},
		{"deleteMailbox", expectForAdmins(204), repeatRequest("/mailboxes/"+f.h.ConnectSharedMailbox(f.Admin, f.ID, newUniqueAddress()).ID.String(), nil)},
		{"listOauthProviders", expectForEverybody(200), repeatRequest("/oauth/providers", nil)},
		{"startOauthAuthorization", expectForAdmins(200), repeatRequest("/oauth/authorizations", api.OAuthAuthorizationRequest{Provider: "gmail", TeamID: &f.ID})},
		{"redirectOauthCallback", expectForEverybody(302), repeatRequest("/oauth/callback?state=unknown", nil)},
		{"completeOauthAuthorization", expectForEverybody(422), repeatRequest("/oauth/completions", api.OAuthCompletion{State: "unknown"})},
		{"getContact", expectForMembers(200), repeatRequest(contactPath, nil)},
		{"updateContact", expectForMembers(200), repeatRequest(contactPath, api.ContactUpdate{Note: new(accessSecret)})},
		{"suggestRecipients", expectForEverybody(200), repeatRequest("/recipients?query=conf", nil)},
		{"suggestDrafts", expectForMembers(200), repeatRequest("/draft-suggestions", api.DraftSuggestionRequest{MailboxID: f.Mailbox.ID, Instruction: "Say hi"})},
		{"saveSortingRule", expectForMembers(200), repeatRequest("/sorting-rules", rule)},
		{"listSortingRules", expectForEverybody(200), repeatRequest("/sorting-rules", nil)},
		{"deleteSortingRule", expectForMembers(204), func() accessRequest {
			return accessRequest{path: "/sorting-rules/" + apiclient.Call[api.SortingRule](f.Admin, http.MethodPost, "/sorting-rules", rule).ID.String()}
		}},
	}
}

func (f accessFixture) listThreadCases() []accessCase {
	return []accessCase{
		{"listThreads", expectForEverybody(200), repeatRequest("/threads?query=conf&teamId="+f.ID.String()+"&mailboxId="+f.Mailbox.ID.String(), nil)},
		{"getThreadCounts", expectForEverybody(200), repeatRequest("/thread-counts", nil)},
		{"getThread", expectForMembers(200), repeatRequest(f.GetThreadPath(""), nil)},
		{"updateThread", expectForMembers(200), repeatRequest(f.GetThreadPath(""), api.ThreadUpdate{IsRead: new(true)})},
		{"requestTriage", expectForMembers(204), repeatRequest(f.GetThreadPath("/triage"), nil)},
		{"unsubscribeFromThread", expectForMembers(200), repeatRequest(f.GetThreadPath("/unsubscribe"), nil)},
		{"downloadAttachment", expectForMembers(200), repeatRequest("/attachments/"+f.thread.Messages[0].Attachments[0].ID.String(), nil)},
		{"suggestReplies", expectForMembers(200), repeatRequest(f.GetThreadPath("/reply-suggestions"), nil)},
		{"createComment", expectForMembers(200), repeatRequest(f.GetThreadPath("/comments"), api.CommentInput{Text: accessSecret})},
		{"listComments", expectForMembers(200), repeatRequest(f.GetThreadPath("/comments"), nil)},
		{"listActivities", expectForMembers(200), repeatRequest(f.GetThreadPath("/activities"), nil)},
		{"announceTyping", expectForMembers(204), repeatRequest(f.GetThreadPath("/typing"), nil)},
	}
}

func (f accessFixture) listDraftCases() []accessCase {
	input := apiclient.NewReplyInput(f.Thread)
	useNewDraft := func(suffix string, body any) func() accessRequest {
		return func() accessRequest { return accessRequest{f.Admin.CreateDraft(input).GetPath(suffix), body} }
	}
	return []accessCase{
		{"getDraft", expectForOwner(200), useNewDraft("", nil)},
		{"saveDraft", expectForOwner(200), useNewDraft("", input)},
		{"deleteDraft", expectForOwner(204), useNewDraft("", nil)},
		{"cancelDraft", expectForOwner(200), useNewDraft("/cancel", nil)},
		{"retryDraft", expectForOwner(200), useNewDraft("/retry", nil)},
		{"sendDraft", expectForOwner(200), useNewDraft("/send", nil)},
		{"uploadDraftAttachment", expectForOwner(200), func() accessRequest {
			return accessRequest{f.Admin.CreateDraft(input).GetUploadPath(uuid.New(), "quote.pdf"), []byte("%PDF")}
		}},
		{"deleteDraftAttachment", expectForOwner(204), func() accessRequest {
			draft := f.Admin.CreateDraft(input)
			return accessRequest{path: draft.GetPath("/attachments/" + draft.Upload("quote.pdf", []byte("%PDF")).ID.String())}
		}},
		{"listDrafts", expectForEverybody(200), repeatRequest("/drafts", nil)},
	}
}

func (f accessFixture) listTeamCases() []accessCase {
	teamPath := "/teams/" + f.ID.String()
	return []accessCase{
		{"listTeams", expectForEverybody(200), repeatRequest("/teams", nil)},
		{"listInvitations", expectForEverybody(200), repeatRequest("/invitations", nil)},
		{"createTeam", expectForEverybody(200), repeatRequest("/teams", api.TeamInput{Name: "Another"})},
		{"renameTeam", expectForAdmins(200), repeatRequest(teamPath, api.TeamInput{Name: "Renamed"})},
		{"getTeamWorkload", expectForMembers(200), repeatRequest(teamPath+"/workload", nil)},
		{"inviteMember", expectForAdmins(200), repeatRequest(teamPath+"/invitations", api.InvitationInput{Email: newUniqueAddress(), Role: api.TeamRoleAdmin})},
		{"updateMembership", expectForAdmins(200), repeatRequest(f.inviteNewAddress(), api.MembershipUpdate{Role: api.TeamRoleAdmin})},
		{"deleteMembership", expectForAdmins(204), repeatRequest(f.inviteNewAddress(), nil)},
	}
}
