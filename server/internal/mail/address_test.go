package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail"
)

func TestNormalizeAddressCleansTypedInput(t *testing.T) {
	for _, input := range []string{
		" Mara@Studio.Example\n",
		"mara @ studio. example",
		"\u200emara@studio.example\u00a0",
		"ｍａｒａ＠ｓｔｕｄｉｏ．ｅｘａｍｐｌｅ",
		"mailto:mara@studio.example",
		`"Keller, Mara" <mara@studio.example>`,
	} {
		actual, err := mail.NormalizeAddress(input)
		require.NoError(t, err, input)
		assert.Equal(t, "mara@studio.example", actual, input)
	}
}

func TestNormalizeAddressEncodesInternationalDomain(t *testing.T) {
	actual, err := mail.NormalizeAddress("post@Bücher.example")

	require.NoError(t, err)
	assert.Equal(t, "post@xn--bcher-kva.example", actual)
}

func TestNormalizeAddressRejectsOtherInput(t *testing.T) {
	for _, input := range []string{
		"", "mara", "mara@studio", "mara keller@studio.example", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", `"a@b"@example.com`, strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := mail.NormalizeAddress(input)
		assert.ErrorIs(t, err, mail.ErrInvalidAddress, input)
	}
}
