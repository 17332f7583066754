package mime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
)

func TestParseDecodesSubject(t *testing.T) {
	for name, testCase := range map[string]struct{ header, expected string }{
		"encoded words":     {"Subject: =?iso-8859-1?Q?Gr=FC?=\n =?utf-8?B?w59l?=", "Grüße"},
		"folded lines":      {"Subject:  two\n\t lines ", "two lines"},
		"raw UTF-8":         {"Subject: 会議", "会議"},
		"raw Latin-1":       {"Subject: caf\xe9", "café"},
		"raw body charset":  {"Subject: \xc4\xe0\nContent-Type: text/plain; charset=windows-1251", "Да"},
		"unknown charset":   {"Subject: =?x-unknown?B?SGVsbG8=?=", "Hello"},
		"missing padding":   {"Subject: =?utf-8?B?SGVsbG8?=", "Hello"},
		"encoded NUL":       {"Subject: =?utf-8?Q?a=00b?=", "ab"},
		"encoded line feed": {"Subject: =?utf-8?Q?a=0ABcc:_b?=", "a Bcc: b"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseFields(testCase.header).Subject)
		})
	}
}

func TestParseReadsSender(t *testing.T) {
	for field, expected := range map[string]mail.Address{
		`"Nair, Priya" <Priya@Example.COM>`:      {Name: "Nair, Priya", Address: "priya@example.com"},
		`Nair, Priya <priya@example.com>`:        {Name: "Nair, Priya", Address: "priya@example.com"},
		`=?utf-8?Q?Zo=C3=AB?= <zoe@example.com>`: {Name: "Zoë", Address: "zoe@example.com"},
		`"ana@example.com" <ana@example.com>`:    {Address: "ana@example.com"},
		`boss@example.com <thief@example.net>`:   {Name: "boss@example.com", Address: "thief@example.net"},
		`Mail System <MAILER-DAEMON>`:            {Name: "Mail System", Address: "mailer-daemon"},
		`Mail System <>`:                         {Name: "Mail System"},
	} {
		t.Run(field, func(t *testing.T) {
			assert.Equal(t, expected, parseFields("From: "+field).From)
		})
	}
}

func TestParseReadsRecipients(t *testing.T) {
	both := []mail.Address{{Address: "a@example.com"}, {Name: "Bo", Address: "b@example.com"}}
	for header, expected := range map[string][]mail.Address{
		"To: a@example.com, Bo <b@example.com>":        both,
		"To: a@example.com; Bo <b@example.com>":        both,
		"To: Team: a@example.com, Bo <b@example.com>;": both,
		"To: a@example.com\nTo: Bo <b@example.com>":    both,
		"To: undisclosed-recipients:;":                 nil,
	} {
		t.Run(header, func(t *testing.T) {
			assert.Equal(t, expected, parseFields(header).To)
		})
	}
}

func TestParseReadsDate(t *testing.T) {
	noon := time.Date(2026, time.May, 5, 12, 0, 0, 0, time.UTC)
	for field, expected := range map[string]time.Time{
		"Tue, 5 May 2026 14:00:00 +0200 (CEST)": noon,
		"5 May 2026 08:00 EDT":                  noon,
		"2026-05-05T12:00:00Z":                  noon,
		"yesterday":                             {},
	} {
		t.Run(field, func(t *testing.T) {
			assert.Equal(t, expected, parseFields("Date: "+field).Date.UTC())
		})
	}
}

func TestParseReadsMessageID(t *testing.T) {
	for _, field := range []string{"<one@example.com>", "one@example.com", "<one@\n example.com> (comment)"} {
		assert.Equal(t, "one@example.com", parseFields("Message-ID: "+field).MessageID, field)
	}
}

func TestParseListsReferencesBeforeTheParent(t *testing.T) {
	message := parseFields("References: <a@x> <b@x> <a@x>", "In-Reply-To: <c@x>; from <ana@example.com>")

	assert.Equal(t, []string{"a@x", "b@x", "c@x"}, message.ReferencedMessageIDs)
}

func TestParseIgnoresPlaceholderReferences(t *testing.T) {
	assert.Empty(t, parseFields("References: undefined", "In-Reply-To: <NULL>").ReferencedMessageIDs)
}

func TestParseReadsTheIDThatAProviderReplaced(t *testing.T) {
	assert.Equal(t, []string{"ours@x"}, parseFields("X-Google-Original-Message-ID: <ours@x>").AlternateMessageIDs)
}

func TestParseDetectsAutomaticMail(t *testing.T) {
	for field, expected := range map[string]bool{
		"Auto-Submitted: auto-replied; owner=x": true,
		"X-Autoreply: yes":                      true,
		"Return-Path: <>":                       true,
		"Auto-Submitted: No":                    false,
		"Return-Path: <ana@example.com>":        false,
	} {
		assert.Equal(t, expected, parseFields(field).IsAutomatic, field)
	}
}

func TestParseDetectsBulkMail(t *testing.T) {
	for field, expected := range map[string]bool{"List-Id: <news.example.com>": true, "Precedence: Bulk": true, "Precedence: first-class": false} {
		assert.Equal(t, expected, parseFields(field).IsBulk, field)
	}
}

func TestParseChoosesUnsubscribeLink(t *testing.T) {
	for field, expected := range map[string]string{
		"<mailto:leave@example.com>, <https://example.com/\n leave>": "https://example.com/leave",
		"<mailto:leave@example.com>":                                 "mailto:leave@example.com",
		"<javascript:leave()>":                                       "",
	} {
		assert.Equal(t, expected, parseFields("List-Unsubscribe: "+field).UnsubscribeURL, field)
	}
}

func TestParseOffersOneClickUnsubscribeByRFC8058(t *testing.T) {
	const link, post = "List-Unsubscribe: <https://example.com/leave>", "List-Unsubscribe-Post: List-Unsubscribe=One-Click"
	for name, testCase := range map[string]struct {
		fields   []string
		expected bool
	}{
		"DKIM passed":   {[]string{link, post, "Authentication-Results: mx.example.com; dkim=pass"}, true},
		"no result":     {[]string{link, post}, true},
		"DKIM failed":   {[]string{link, post, "Authentication-Results: mx.example.com; dkim=fail"}, false},
		"no POST field": {[]string{link}, false},
		"no TLS":        {[]string{"List-Unsubscribe: <http://example.com/leave>", post}, false},
	} {
		assert.Equal(t, testCase.expected, parseFields(testCase.fields...).HasOneClickUnsubscribe, name)
	}
}

func TestParseHeaderNeedsNoBody(t *testing.T) {
	message := mime.ParseHeader([]byte("Subject: Hello\r\nContent-Type: multipart/mixed; boundary=b\r\n"))

	assert.Equal(t, mime.Message{Subject: "Hello"}, message)
}
