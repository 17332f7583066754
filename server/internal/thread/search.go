package thread

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"dunlin/server/internal/model"
)

const (
	// scanWindowSize is how many of the newest threads are tested one by one before the index is used.
	scanWindowSize = 1_000
	// frequencySampleSize is how many threads decide which word of a query is the rarest.
	frequencySampleSize = 200
)

// searchThreads returns the newest threads in which each tsquery of words matches some message.
//
// The term index returns its matches in no order, so its cost grows with their number. Common words
// therefore fill the page from the newest threads, and the index serves the words that do not.
func (selection selection) searchThreads(words []string, limit int) ([]model.Thread, error) {
	if len(words) == 0 {
		return nil, nil
	}
	threads, err := selection.findMatches(selection.queryNewest(scanWindowSize), words, limit)
	if err != nil || len(threads) == limit {
		return threads, err
	}
	rarestIndex, err := selection.findRarestWord(words)
	if err != nil {
		return nil, err
	}
	otherWords := slices.Concat(words[:rarestIndex], words[rarestIndex+1:])
	return selection.findMatches(selection.queryByIndex(words[rarestIndex]), otherWords, limit)
}

// findMatches tests the ordered candidates until limit of them have all words.
func (selection selection) findMatches(candidates *gorm.DB, words []string, limit int) ([]model.Thread, error) {
	query := selection.db.Table("(?) AS threads", candidates)
	if len(words) > 0 {
		// Unlike EXISTS, an aggregate keeps PostgreSQL from answering with the term index.
		hasAllWords := joinPerWord("bool_or(terms @@ ?::tsquery)", " AND ", words)
		query = query.Where("(SELECT ? FROM search_documents WHERE thread_id = threads.id)", hasAllWords)
	}
	var threads []model.Thread
	if err := query.Order(newestFirst).Limit(limit).Find(&threads).Error; err != nil {
		return nil, fmt.Errorf("match %d query words: %w", len(words), err)
	}
	return threads, nil
}

// queryByIndex ends with OFFSET 0, so that PostgreSQL sorts before it tests the other words.
func (selection selection) queryByIndex(word string) *gorm.DB {
	threadIDs := selection.db.Table("search_documents").Select("thread_id").
		Where("mailbox_id IN ? AND terms @@ ?::tsquery", selection.mailboxIDs, word)
	return selection.db.Raw("? OFFSET 0", selection.filtered.Where("id = ANY(ARRAY(?))", threadIDs).Order(newestFirst))
}

// findRarestWord prefers the longer of two words that are equally frequent in the sample.
func (selection selection) findRarestWord(words []string) (index int, err error) {
	if len(words) == 1 {
		return 0, nil
	}
	err = selection.db.Raw(`
		SELECT position - 1
		FROM search_documents, unnest(ARRAY[?]) WITH ORDINALITY AS words (word, position)
		WHERE thread_id = ANY(ARRAY(?))
		GROUP BY position, word
		ORDER BY count(*) FILTER (WHERE terms @@ word), length(word::text) DESC
		LIMIT 1`,
		joinPerWord("?::tsquery", ", ", words), selection.queryNewest(frequencySampleSize).Select("id"),
	).Scan(&index).Error
	if err != nil {
		return 0, fmt.Errorf("sample the frequency of %d query words: %w", len(words), err)
	}
	return index, nil
}

// joinPerWord repeats an SQL expression that has one placeholder, binding each word in turn.
func joinPerWord(expression, separator string, words []string) any {
	values := make([]any, len(words))
	for index, word := range words {
		values[index] = word
	}
	return gorm.Expr(strings.Join(slices.Repeat([]string{expression}, len(words)), separator), values...)
}
