package mailbox

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

func TestParseHostAcceptsWhatPeoplePaste(t *testing.T) {
	for _, testCase := range []struct{ pasted, expected string }{
		{" IMAP.Example.com\n", "imap.example.com"},
		{"imaps://imap.example.com:993/", "imap.example.com"},
		{"ssl://imap.example.com", "imap.example.com"},
		{"imap.example.com:993", "imap.example.com"},
		{"imap.example.com.", "imap.example.com"},
		{"\u200eimap.example.com\u00a0", "imap.example.com"},
		{"ｉｍａｐ．ｅｘａｍｐｌｅ．ｃｏｍ", "imap.example.com"},
		{"mail.bücher.example", "mail.xn--bcher-kva.example"},
		{"203.0.113.7:993", "203.0.113.7"},
		{"2001:db8::1", "2001:db8::1"},
		{"[2001:db8::1]:993", "2001:db8::1"},
	} {
		actual, err := parseHost("imapHost", testCase.pasted)

		require.NoError(t, err, testCase.pasted)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestParseHostNamesTheFieldOfAnInvalidHost(t *testing.T) {
	for _, pasted := range []string{" ", "imap example.com", "mara@example.com", "imap..example.com", "imap,example.com", "https://", "unix:///mail"} {
		_, err := parseHost("imapHost", pasted)

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, pasted)
		assert.Equal(t, map[string]api.ErrorCode{"imapHost": api.ErrorCodeInvalidHost}, appError.Fields)
	}
}
