//go:build conformance

package conformance

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func openCorpus() fs.FS {
	return os.DirFS(cmp.Or(os.Getenv("CORPUS_DIR"), "testdata"))
}

func readCorpusFile(t *testing.T, path string) []byte {
	t.Helper()
	content, err := fs.ReadFile(openCorpus(), path)
	require.NoError(t, err, "CORPUS_DIR must be the absolute path of a corpus")
	return content
}

func readRecords[Record any](t *testing.T, path string) []Record {
	t.Helper()
	var records []Record
	for decoder := json.NewDecoder(bytes.NewReader(readCorpusFile(t, path))); decoder.More(); {
		var record Record
		require.NoError(t, decoder.Decode(&record), path)
		records = append(records, record)
	}
	require.NotEmpty(t, records, path)
	return records
}

// score counts the checks that pass, and logs the others.
type score struct {
	t                       *testing.T
	name                    string
	passedCount, totalCount int
}

func (score *score) recordCheck(isPassed bool, format string, arguments ...any) {
	score.t.Helper()
	score.totalCount++
	if isPassed {
		score.passedCount++
	} else {
		score.t.Logf(format, arguments...)
	}
}

func (score *score) assertPercentage(minimum float64) {
	score.t.Helper()
	actual := 100 * float64(score.passedCount) / float64(score.totalCount)
	score.t.Logf("%s: %d of %d (%.1f%%)", score.name, score.passedCount, score.totalCount, actual)
	assert.GreaterOrEqual(score.t, actual, minimum, score.name)
}
