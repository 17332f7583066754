//go:build conformance

package conformance

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/harness"
)

const maxPeakMemorySize = 300_000_000

func (environment environment) assertBoundedMemory() {
	environment.t.Helper()
	peakSize := environment.process.ReadPeakMemorySize()
	environment.t.Logf("peak server memory: %d MB", peakSize/1_000_000)
	assert.Less(environment.t, peakSize, maxPeakMemorySize)
}

func TestPathologicalMailIsServedWithinBoundedMemory(t *testing.T) {
	htmlHeaders := map[string]string{"Content-Type": "text/html"}
	cases := map[string]struct {
		email          harness.Email
		expectedText   string
		expectedNotice *api.MessageNotice
	}{
		"60-MB":       {harness.Email{Body: strings.Repeat(strings.Repeat("x", 98)+"\r\n", 600_000)}, "", new(api.MessageNoticeTooLarge)},
		"10000-parts": {harness.NewMultipartEmail("", slices.Repeat([]string{"\ntext"}, 10_000)...), "", new(api.MessageNoticeTooComplex)},
		"10000-deep":  {harness.Email{Headers: htmlHeaders, Body: strings.Repeat("<div><b>\r\n", 10_000) + "deep"}, "deep", nil},
		"1M-elements": {harness.Email{Headers: htmlHeaders, Body: strings.Repeat("<p>", 1_000_000) + "wide"}, "wide", nil},
		"1-MB-header": {harness.Email{Headers: map[string]string{"Cc": strings.Repeat("a@x.example,\r\n ", 70_000) + "z@x.example"}}, "Hello.", nil},
		"NUL-bytes":   {harness.Email{Headers: map[string]string{"Content-Transfer-Encoding": "quoted-printable"}, Body: "a=00b"}, "ab", nil},
	}
	var rawMessages [][]byte
	for name, testCase := range cases {
		testCase.email.MessageID, testCase.email.Subject = name, "Re: "+name
		rawMessages = append(rawMessages, testCase.email.BuildRaw())
	}
	environment := startEnvironment(t)

	messages := getMessagesByID(environment.syncInbox(rawMessages))

	for name, testCase := range cases {
		assert.Equal(t, "Re: "+name, messages[name].Subject)
		assert.Equal(t, testCase.expectedText, messages[name].BodyText, name)
		assert.Equal(t, testCase.expectedNotice, messages[name].Notice, name)
	}
	environment.assertBoundedMemory()
}

func TestThreadOf5000MessagesOpensWithinBoundedMemory(t *testing.T) {
	const messageCount = 5_000
	body := strings.Repeat("The nightly build has failed again.\n", 100) + "End."
	rawMessages := make([][]byte, messageCount)
	for index := range rawMessages {
		rawMessages[index] = harness.Email{MessageID: fmt.Sprint(index+1, "@ci"), InReplyTo: fmt.Sprint(index, "@ci"), Body: body}.BuildRaw()
	}
	environment := startEnvironment(t)
	client := environment.syncInbox(rawMessages)

	messages := client.GetThread(client.ListThreads("")[0].ID).Messages

	require.Len(t, messages, messageCount)
	assert.Equal(t, body, messages[messageCount-1].BodyText)
	assert.Equal(t, new(api.MessageNoticeTooLarge), messages[0].Notice)
	environment.assertBoundedMemory()
}
