package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

// accessSecret is in each of the team's subjects, names and comments.
const accessSecret = "confidential"

// accessFixture is a team with one of everything, and a caller of each kind.
type accessFixture struct {
	harness.Team
	h                          *harness.Harness
	stranger, invited, removed *apiclient.Client
	thread                     api.ThreadDetail
}

// accessStatuses are the expected statuses for the stranger, the invited user, the removed member,
// the member and the admin.
type accessStatuses [5]int

// accessRequest is built anew for each caller, so that one call cannot affect the next.
type accessRequest struct {
	path string
	body any
}

type accessCase struct {
	operationID string
	expected    accessStatuses
	build       func() accessRequest
}

func newAccessFixture(t *testing.T) accessFixture {
	h := harness.StartWithOAuth(t).Harness
	fixture := accessFixture{
		Team:     h.CreateTeam(),
		h:        h,
		stranger: h.SignIn("stranger@example.com"),
		invited:  h.SignIn("invited@example.com"),
		removed:  h.SignIn("removed@example.com"),
	}
	email := harness.NewEmailWithAttachment(accessSecret)
	email.From = accessSecret + "@client.example"
	email.Headers["List-Unsubscribe"] = "<https://client.example/unsubscribe>"
	fixture.Thread = fixture.Mailbox.ReceiveEmail(email)
	fixture.thread = fixture.Admin.GetThread(fixture.Thread.ID)

	fixture.Admin.InviteMember(fixture.ID, fixture.invited.User.Email)
	membership := fixture.Admin.InviteMember(fixture.ID, fixture.removed.User.Email)
	fixture.removed.RequireSuccess(http.MethodPost, "/teams/"+fixture.ID.String()+"/join", nil)
	fixture.removed.CreateDraft(apiclient.NewReplyInput(fixture.Thread))
	fixture.AssignThread(fixture.removed)
	fixture.removed.WaitForNotification(api.NotificationKindAssigned)
	fixture.Admin.RequireSuccess(http.MethodDelete, "/memberships/"+membership.ID.String(), nil)
	return fixture
}

func listOperationMethods(t *testing.T) (methods map[string]string, publicOperationIDs []string) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	methods = map[string]string{}
	for _, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			methods[operation.OperationID] = method
			if operation.Security != nil {
				publicOperationIDs = append(publicOperationIDs, operation.OperationID)
			}
		}
	}
	return methods, publicOperationIDs
}

func TestEveryOperationChecksAccess(t *testing.T) {
	t.Parallel()
	fixture := newAccessFixture(t)
	untestedMethods, publicOperationIDs := listOperationMethods(t)
	outsiders := []*apiclient.Client{fixture.stranger, fixture.invited, fixture.removed}
	callers := slices.Concat(outsiders, []*apiclient.Client{fixture.Member, fixture.Admin})

	for _, testCase := range fixture.listCases() {
		method := untestedMethods[testCase.operationID]
		require.NotEmpty(t, method, "%s is not in openapi.yaml, or is listed twice", testCase.operationID)
		delete(untestedMethods, testCase.operationID)

		for index, caller := range callers {
			request := testCase.build()
			response := caller.Send(method, request.path, request.body)
			assert.Equal(t, testCase.expected[index], response.Status, "%s as %s: %s", testCase.operationID, caller.User.Email, response.Body)
			if slices.Contains(outsiders, caller) {
				assert.NotContains(t, string(response.Body), accessSecret, "%s as %s", testCase.operationID, caller.User.Email)
				assert.NotContains(t, string(response.Body), fixture.Mailbox.ID.String(), "%s as %s", testCase.operationID, caller.User.Email)
			}
		}
		if request := testCase.build(); !slices.Contains(publicOperationIDs, testCase.operationID) {
			response := fixture.h.NewClient().Send(method, request.path, request.body)
			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s without a token", testCase.operationID)
		}
	}
	assert.Empty(t, untestedMethods, "operations that are missing from the access table")
}

func (f accessFixture) inviteNewAddress() string {
	return "/memberships/" + f.Admin.InviteMember(f.ID, newUniqueAddress()).ID.String()
}

func newUniqueAddress() string { return uuid.NewString() + "@example.com" }
