package search_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"pgregory.net/rapid"

	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/search"
	"dunlin/server/test/testinfra"
)

const seedCount = 300

var matchCases = []struct {
	text, query string
	expected    bool
}{
	{"Quarterly invoice", "INVO", true},
	{"Quarterly invoice", "invoice quart", true},
	{"Quarterly invoice", "voice", false},
	{"Quarterly invoice", "invoice overdue", false},
	{"Réunion à Zürich", "reunion zurich", true},
	{"Reunion", "re\u0301union", true},
	{"Straße in Łódź", "strasse lodz", true},
	{"İSTANBUL ışık", "istanbul ISIK", true},
	{"ΟΔΟΣ Ёлка", "οδός елка", true},
	{"مَرْحَبًا", "مرحبا", true},
	{"किताब", "कित", true},
	{"किताब", "ताब", false},
	{"Ｉｎｖｏｉｃｅ １２", "invoice 12", true},
	{"in\u00advoice", "invoice", true},
	{"priya.nair@acme-labs.example", "nair", true},
	{"priya.nair@acme-labs.example", "@acme-labs.ex", true},
	{"Q3_report.pdf", "report", true},
	{"请查收本月的发票和合同", "发票", true},
	{"请查收本月的发票和合同", "同", true},
	{"请查收本月的发票和合同", "本月的发票", true},
	{"请查收本月的发票和合同", "票发", false},
	{"明日のミーティングでiPhoneを使います", "ﾐｰﾃｨﾝｸﾞ iphone", true},
	{"กรุณาชำระใบแจ้งหนี้วันนี้", "ใบแจ้งหนี้", true},
	{"กรุณาชำระใบแจ้งหนี้วันนี้", "ใบเสร็จ", false},
	{"회의는 내일입니다", "회의", true},
	{"Launch🎉🚀day", "🚀", true},
	{"it's a back\\slash", `"it's" & !(back\ | :*`, true},
	{strings.Repeat("a", 3_000), strings.Repeat("a", 2_500), true},
}

func matchInPostgreSQL(t *testing.T, db *gorm.DB, vector, query string) bool {
	t.Helper()
	var isMatch bool
	err := db.Raw("SELECT ?::tsvector @@ ?::tsquery", vector, strings.Join(search.ParseQuery(query), " & ")).Scan(&isMatch).Error
	require.NoError(t, err, "query %q", query)
	return isMatch
}

func TestQueryMatchesVector(t *testing.T) {
	db := testinfra.New(t).DB
	for _, testCase := range matchCases {
		assert.Equal(t, testCase.expected, matchInPostgreSQL(t, db, search.BuildVector(testCase.text), testCase.query), "%q in %q", testCase.query, testCase.text)
	}
}

func TestMatcherAppliesTheSameRulesInMemory(t *testing.T) {
	for _, testCase := range matchCases {
		assert.Equal(t, testCase.expected, search.NewMatcher(testCase.query)(testCase.text), "%q in %q", testCase.query, testCase.text)
	}
}

func TestAnyStringFindsItself(t *testing.T) {
	db := testinfra.New(t).DB
	texts := rapid.OneOf(rapid.String(), rapid.Map(rapid.SliceOf(rapid.Byte()), func(bytes []byte) string { return string(bytes) }))
	for seed := range seedCount {
		text := texts.Example(seed)
		hasWord := len(search.ParseQuery(text)) > 0

		assert.Equal(t, hasWord, matchInPostgreSQL(t, db, search.BuildVector(text), text), "%q", text)
	}
}

func TestAnySubstringOfUnspacedTextFindsIt(t *testing.T) {
	db := testinfra.New(t).DB
	substrings := rapid.SliceOfN(rapid.StringMatching(`[一-丟あ-んア-ンก-ฮ]{1,8}`), 3, 3)
	for seed := range seedCount {
		parts := substrings.Example(seed)

		assert.True(t, matchInPostgreSQL(t, db, search.BuildVector(strings.Join(parts, "")), parts[1]), "%q", parts)
	}
}

func TestBuildDocumentKeepsTheSubjectOfAnOversizedBody(t *testing.T) {
	var body strings.Builder
	for index := range 200_000 {
		fmt.Fprintf(&body, "word%d ", index)
	}

	document := search.BuildDocument(mime.Message{Subject: "zeppelin", VisibleText: body.String()})

	assert.LessOrEqual(t, len(document), 100_000)
	assert.True(t, strings.HasPrefix(document, "'zeppelin'"))
}

func FuzzQueryIsAlwaysWellFormed(f *testing.F) {
	for _, testCase := range matchCases {
		f.Add(testCase.query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		for _, literal := range search.ParseQuery(query) {
			require.Regexp(t, `^'[^'\\\x00\x{fffd}]+'(:\*|( & '[^'\\\x00\x{fffd}]+')*)$`, literal)
		}
	})
}
