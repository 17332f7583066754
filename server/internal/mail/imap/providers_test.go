package imap

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail"
)

const fetchPrefix = `* 1 FETCH (UID 1 INTERNALDATE "10-Jan-2027 12:00:00 +0000" BODY[] {10}` + "\r\n"

func TestIDIsSentWhenAdvertised(t *testing.T) {
	server := &scriptedServer{capabilities: "ID"}

	server.connect(t)

	assert.Equal(t, []string{`ID ("name" "Dunlin")`}, server.listCommands("ID"))
}

func TestAdvertisedIMAP4rev2IsNotUsed(t *testing.T) {
	server := &scriptedServer{capabilities: "IMAP4rev2"}

	require.NoError(t, server.connect(t).Move([]UID{1}, Mailbox{Name: "Gelöscht"}))

	assert.Equal(t, []string{`UID COPY 1 "Gel&APY-scht"`, `UID STORE 1 +FLAGS.SILENT (\Deleted)`}, server.listCommands("UID"))
}

func TestMissingUIDNextIsDerivedFromTheLastMessage(t *testing.T) {
	server := &scriptedServer{responses: map[string]string{"SELECT": "* 2 EXISTS\r\nTAG OK done", "FETCH 2": "* 2 FETCH (UID 17)\r\nTAG OK done"}}

	selection, err := server.connect(t).Select(inbox)

	require.NoError(t, err)
	assert.Equal(t, UID(18), selection.NextUID)
}

func TestSearchStaysWithinTheMessageLimit(t *testing.T) {
	server := &scriptedServer{capabilities: "MESSAGELIMIT=2", responses: map[string]string{
		"SELECT":         "* 3 EXISTS\r\n* OK [UIDNEXT 40] next\r\nTAG OK done",
		"UID SEARCH 2:3": "* SEARCH 20 30\r\nTAG OK done",
		"UID SEARCH 1 ":  "* SEARCH 10\r\nTAG OK done",
	}}

	uids, err := server.selectInbox(t).ListUIDs(1)

	require.NoError(t, err)
	assert.Equal(t, []UID{10, 20, 30}, uids)
}

func TestLastMessageIsNotListedAsNew(t *testing.T) {
	server := &scriptedServer{responses: map[string]string{
		"SELECT":     "* 1 EXISTS\r\n* OK [UIDNEXT 8] next\r\nTAG OK done",
		"UID SEARCH": "* SEARCH 7\r\nTAG OK done",
	}}

	uids, err := server.selectInbox(t).ListUIDs(8)

	require.NoError(t, err)
	assert.Empty(t, uids)
}

func TestSentCopyIsFoundByItsOriginalMessageID(t *testing.T) {
	server := &scriptedServer{responses: map[string]string{
		"SELECT": "* 1 EXISTS\r\n* OK [UIDNEXT 8] next\r\nTAG OK done",
		`UID SEARCH HEADER "X-Microsoft-Original-Message-ID" "<offer@test>"`: "* SEARCH 7\r\nTAG OK done",
	}}

	isFound, err := server.selectInbox(t).HasMessageID("offer@test")

	require.NoError(t, err)
	assert.True(t, isFound)
}

func TestFetchCutsContentOffAtTheLimit(t *testing.T) {
	server := &scriptedServer{responses: map[string]string{"UID FETCH": fetchPrefix + "0123456789)\r\nTAG OK done"}}

	messages, err := server.connect(t).Fetch([]UID{1}, SectionAll, 4)

	require.NoError(t, err)
	assert.Equal(t, "0123", string(messages[0].Content))
}

func TestFetchReturnsNoMessageThatADisconnectTruncated(t *testing.T) {
	server := &scriptedServer{responses: map[string]string{"UID FETCH": fetchPrefix + "012" + thenDisconnect}}

	messages, err := server.connect(t).Fetch([]UID{1}, SectionAll, 100)

	require.Error(t, err)
	assert.Empty(t, messages)
}

func TestListMailboxesAssignsRoles(t *testing.T) {
	testCases := map[string]struct {
		capabilities string
		entries      []string
		expected     []Mailbox
	}{
		"an attribute outranks a name": {
			entries:  []string{`() "/" Sent`, `(\Sent) "/" Postausgang`},
			expected: []Mailbox{inbox, {"Postausgang", RoleSent}, {"Sent", RoleSent}},
		},
		"localized names below INBOX": {
			entries:  []string{`() "." INBOX.ARCHIV`, `() "." INBOX.Entw&APw-rfe`, `() "." INBOX.Gesendet`, `() "." INBOX`},
			expected: []Mailbox{inbox, {"INBOX.Gesendet", RoleSent}, {"INBOX.ARCHIV", RoleArchive}},
		},
		"a nested name is the user's own": {
			entries:  []string{`(\Noselect) "/" Clients`, `() "/" Clients/Trash`},
			expected: []Mailbox{inbox, {"Clients/Trash", RoleCustom}},
		},
		"All Mail covers Gmail's labels": {
			capabilities: gmailCapability,
			entries:      []string{`() "/" Clients`, `(\All) "/" "[Google Mail]/Alle"`, `(\Flagged) "/" "[Google Mail]/Markiert"`},
			expected:     []Mailbox{inbox, {"[Google Mail]/Alle", RoleAllMail}},
		},
		"a view of all mail is no archive": {
			entries:  []string{`(\All) "/" Virtual/All`, `() "/" Clients`},
			expected: []Mailbox{inbox, {"Clients", RoleCustom}},
		},
		"Exchange lists more than mail": {
			entries:  []string{`() "/" Calendar`, `() "/" Calendar/Birthdays`, `() "/" Contacts`, `() "/" Archive`},
			expected: []Mailbox{inbox, {"Archive", RoleArchive}},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := &scriptedServer{capabilities: testCase.capabilities, responses: newListResponses(testCase.entries...)}

			actual, err := server.connect(t).ListMailboxes()

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestUndecodableMailboxNameIsNamedAsTheCause(t *testing.T) {
	for _, name := range []string{"R&D", "&BBAEMQQyACYEMwQ0BDU-", "Entw\xfcrfe"} {
		server := &scriptedServer{responses: newListResponses(`() "/" INBOX`, `() "/" "`+name+`"`)}

		_, err := server.connect(t).ListMailboxes()

		assert.Equal(t, mail.CauseInvalidMailboxName, mail.GetCause(err), name)
	}
}

func TestMailboxIsCreatedBelowInboxWhenAllOthersAre(t *testing.T) {
	server := &scriptedServer{responses: newListResponses(`() "." INBOX`, `() "." INBOX.Sent`)}
	client := server.connect(t)
	_, err := client.ListMailboxes()
	require.NoError(t, err)

	require.NoError(t, client.CreateMailbox(RoleArchive))

	assert.Equal(t, []string{`CREATE "INBOX.Archive"`}, server.listCommands("CREATE"))
}

func newListResponses(entries ...string) map[string]string {
	return map[string]string{"LIST": "* LIST " + strings.Join(entries, "\r\n* LIST ") + "\r\nTAG OK done"}
}
