package thread

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"dunlin/server/internal/model"
)

const (
	// frequencySampleSize is how many of the newest threads the frequency of words is estimated from.
	frequencySampleSize = 200
	// minCommonMatchCount is the number of matches in the sample from which testing more threads is
	// faster than the index.
	minCommonMatchCount = 8
	// scanWindowSize is how many of the newest threads are then tested before the index is used.
	scanWindowSize = 2_000
	// indexSpeedRatio is how many index matches can be read in the time that testing one thread takes.
	indexSpeedRatio = 8
)

// searchThreads returns the newest threads in which each tsquery of words matches some message.
//
// The term index returns its matches in no order, so its cost grows with their number. Common words
// therefore fill the page from the newest threads, and the index serves the words that do not.
func (selection selection) searchThreads(words []string, limit int) ([]model.Thread, error) {
	if len(words) == 0 {
		return nil, nil
	}
	threads, err := selection.findMatches(selection.queryNewest(frequencySampleSize), words, limit)
	if minCommonMatchCount <= len(threads) && len(threads) < limit {
		threads, err = selection.findMatches(selection.queryNewest(scanWindowSize), words, limit)
	}
	if err != nil || len(threads) == limit {
		return threads, err
	}
	selectiveWords, frequentWords, err := selection.partitionWords(words)
	if err != nil {
		return nil, err
	}
	return selection.findMatches(selection.queryByIndex(selectiveWords), frequentWords, limit)
}

// findMatches tests the ordered candidates until limit of them have all words.
func (selection selection) findMatches(candidates *gorm.DB, words []string, limit int) ([]model.Thread, error) {
	query := candidates
	if len(words) > 0 {
		// OFFSET 0 makes PostgreSQL sort before it tests, and the aggregate keeps it off the term index.
		hasAllWords := repeatExpression("bool_or(terms @@ ?::tsquery)", " AND ", words)
		query = selection.db.Table("(? OFFSET 0) AS threads", candidates).
			Where("(SELECT ? FROM search_documents WHERE thread_id = threads.id)", hasAllWords).Order(newestFirst)
	}
	var threads []model.Thread
	if err := query.Limit(limit).Find(&threads).Error; err != nil {
		return nil, fmt.Errorf("match %d query words: %w", len(words), err)
	}
	return threads, nil
}

// queryByIndex fetches each match by its primary key. Given a plain join, PostgreSQL reads all
// threads whenever it misjudges the number of matches.
func (selection selection) queryByIndex(words []string) *gorm.DB {
	threadIDQueries := make([]any, len(words))
	for index, word := range words {
		threadIDQueries[index] = selection.db.Table("search_documents").Distinct("thread_id").
			Where("mailbox_id IN ? AND terms @@ ?::tsquery", selection.mailboxIDs, word)
	}
	return selection.db.Table("(?) AS matches, LATERAL (?) AS threads",
		repeatExpression("?", " INTERSECT ", threadIDQueries), selection.filtered.Where("id = matches.thread_id").Limit(1),
	).Select("threads.*").Order(newestFirst)
}

// partitionWords chooses, by their frequency in the newest threads, the words for which reading the
// index costs less than testing the candidates. The rarest word is always among them.
func (selection selection) partitionWords(words []string) (selectiveWords, frequentWords []string, err error) {
	if len(words) == 1 {
		return words, nil, nil
	}
	var matchCounts model.List[int]
	err = selection.db.Raw("SELECT jsonb_build_array(?) FROM search_documents WHERE thread_id = ANY(ARRAY(?))",
		repeatExpression("count(*) FILTER (WHERE terms @@ ?::tsquery)", ", ", words),
		selection.queryNewest(frequencySampleSize).Select("id"),
	).Row().Scan(&matchCounts)
	if err != nil {
		return nil, nil, fmt.Errorf("sample the frequency of %d query words: %w", len(words), err)
	}
	rarestCount := slices.Min(matchCounts)
	for index, count := range matchCounts {
		if count == rarestCount || count <= min(rarestCount*indexSpeedRatio, frequencySampleSize/2) {
			selectiveWords = append(selectiveWords, words[index])
		} else {
			frequentWords = append(frequentWords, words[index])
		}
	}
	return selectiveWords, frequentWords, nil
}
