package thread_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/search"
)

func TestSearchFindsCommonAndRareWordsAtAnyAge(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	threads := make([]model.Thread, 2_300)
	for index := range threads {
		threads[index].Subject = fmt.Sprintf("common%d rare%03d unique%04d", index%3, index%100, index)
	}
	fixture.createThreads(threads...)

	for _, query := range []string{"common1", "rare007", "unique2299", "common1 rare007", "c unique12", "common1 common2"} {
		isMatch := search.NewMatcher(query)
		expected := getSubjects(slices.DeleteFunc(slices.Clone(threads), func(row model.Thread) bool { return !isMatch(row.Subject) }))

		assert.Equal(t, expected, fixture.listSubjects(api.ListThreadsParams{Query: &query}), query)
	}
}

func TestSearchMatchesWordsFromDifferentMessagesOfAThread(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	reply := fixture.createThreads(model.Thread{Subject: "offer"}, model.Thread{Subject: "accepted"})[0]
	reply.Subject = "accepted"
	fixture.indexSubjects(reply)

	assert.Equal(t, []string{"offer"}, fixture.listSubjects(api.ListThreadsParams{Query: new("offer accepted")}))
}
