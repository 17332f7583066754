package draft

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/model"
)

func TestReferencesOfALongThreadKeepTheRootAndTheParent(t *testing.T) {
	ancestors := slices.Concat([]string{"root"}, slices.Repeat([]string{"ancestor"}, 50))

	actual := listReferences(model.Message{ReferencedMessageIDs: ancestors, ProviderMessageID: "parent"})

	assert.Equal(t, slices.Concat(ancestors[:maxReferenceCount-1], []string{"parent"}), actual)
}
