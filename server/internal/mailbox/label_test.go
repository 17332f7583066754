package mailbox

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/model"
)

func TestPersonalMailboxIsLabelledByItsDomain(t *testing.T) {
	for address, expected := range map[string]string{
		"mara@gmail.com":                          "Gmail",
		"mara@me.com":                             "iCloud",
		"mara@mail.studio.co.uk":                  "Studio",
		"mara@xn--bcher-kva.example":              "Bücher",
		"mara@abcdefghijklmnopqrstuvwxyz.example": "Abcdefghijklmnopq",
	} {
		assert.Equal(t, expected, chooseLabel(model.Mailbox{Address: address}, nil))
	}
}

func TestSharedMailboxIsLabelledByItsLocalPart(t *testing.T) {
	shared := model.Mailbox{Owner: model.Owner{TeamID: new(model.NewID())}, Address: "support@studio.example"}

	assert.Equal(t, "Support", chooseLabel(shared, nil))
}

func TestLabelDiffersFromThoseInUse(t *testing.T) {
	mailbox := model.Mailbox{Address: "mara@gmail.com"}

	assert.Equal(t, "Mara", chooseLabel(mailbox, []string{"Gmail"}))
	assert.Equal(t, "Gmail 2", chooseLabel(mailbox, []string{"Gmail", "Mara"}))
}
