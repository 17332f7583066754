package rulebased

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

func loadProvider(t *testing.T) *Provider {
	t.Helper()
	provider, err := NewProvider()
	require.NoError(t, err)
	return provider
}

func newThread(text string) ai.Thread { return ai.Thread{Messages: []ai.Message{{Text: text}}} }

func triageText(t *testing.T, text string, signals ai.Signals) ai.TriageResult {
	t.Helper()
	result, err := ai.WithValidation(loadProvider(t)).TriageThread(t.Context(), ai.TriageRequest{Signals: signals, Thread: newThread(text)})
	require.NoError(t, err)
	return result
}

func suggestFirstReply(t *testing.T, request ai.SuggestionRequest) ai.Suggestion {
	t.Helper()
	request.UserName, request.RecipientName = "Kim Lee", "Alex Doe"
	suggestions, err := ai.WithValidation(loadProvider(t)).SuggestReplies(t.Context(), request)
	require.NoError(t, err)
	return suggestions[0]
}

func TestDetectLanguage(t *testing.T) {
	provider := loadProvider(t)
	for expected, text := range map[string]string{
		"en": "We have a room for you.",
		"de": "Ich habe die Unterlagen nicht erhalten.",
		"fr": "Nous avons reçu votre dossier.",
		"sv": "Hej, jag kan inte komma på fredag.",
		"tr": "Merhaba, bu dosya için teşekkürler.",
		"uk": "Дякую, це дуже допомогло.",
		"fa": "سلام، این فایل را دیدم.",
		"ja": "来週の会議資料を送付します。",
		"zh": "请查收下周的会议资料。",
		"ko": "Zoom 회의 자료를 보냅니다.",
	} {
		assert.Equal(t, expected, provider.detectLanguage(text))
	}
}

func TestSummarySkipsGreetingAndCourtesies(t *testing.T) {
	actual := triageText(t, "Hi Kim, hope you are well. Great news! The venue has confirmed our date.\n\nBest,\nAlex", ai.Signals{})

	assert.Equal(t, "The venue has confirmed our date.", actual.Summary)
}

func TestEmptyEmailIsTriaged(t *testing.T) {
	assert.Equal(t, model.CategoryOther, triageText(t, "", ai.Signals{}).Category)
}

func TestQuestionWithDeadlineHasHighPriority(t *testing.T) {
	assert.Equal(t, model.PriorityHigh, triageText(t, "Can you review the draft by tomorrow?", ai.Signals{}).Priority)
}

func TestMailingListHasLowPriorityDespiteUrgentWords(t *testing.T) {
	assert.Equal(t, model.PriorityLow, triageText(t, "Urgent: can you resist our sale?", ai.Signals{IsMailingList: true}).Priority)
}

func TestDetectQuestion(t *testing.T) {
	provider := loadProvider(t)
	for text, expected := range map[string][]string{
		"Hi Kim, are you free? Please bring the keys.":                          {"Are you free?", "Please bring the keys."},
		"Could you tell me whether the second of the two rooms is\nstill free?": {"Could you tell me whether the second of the two rooms is still free?"},
		"資料を送ります。ご確認いただけますか。":                                                   {"ご確認いただけますか。"},
		"How are you? It is at https://example.com/?\n\nBest,\nAlex\nGot milk?": nil,
	} {
		actual, err := provider.DetectQuestion(t.Context(), newThread(text))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestEveryLanguageHasThreeDifferentTemplatesOfEachKind(t *testing.T) {
	for tag, words := range loadProvider(t).lexicons {
		for _, templates := range [][]template{words.Replies, words.Acknowledgements, words.Nudges, words.Drafts} {
			texts := map[string]bool{}
			for _, entry := range templates {
				texts[entry.Text] = true
			}
			assert.Len(t, texts, ai.SuggestionCount, tag)
		}
	}
}

func TestReplyAnswersTheQuestionsThatARuleMatches(t *testing.T) {
	actual := suggestFirstReply(t, ai.SuggestionRequest{OpenQuestions: []string{"Can you send me your notes?", "Who else is coming?"}})

	assert.Equal(t, "Hi Alex,\n\nThanks for your note. I can send you my notes.\n\nBest,\nKim", actual.Body)
	assert.Equal(t, []bool{true, false}, actual.IsQuestionAnswered)
}

func TestNudgeRepeatsTheQuestion(t *testing.T) {
	actual := suggestFirstReply(t, ai.SuggestionRequest{Kind: ai.SuggestionKindNudge, OpenQuestions: []string{"Is it approved?"}})

	assert.Contains(t, actual.Body, "Is it approved?")
}

func TestReplyFollowsTheInstruction(t *testing.T) {
	actual := suggestFirstReply(t, ai.SuggestionRequest{Instruction: "tell him that the price is 450 €"})

	assert.Equal(t, "Hi Alex,\n\nThe price is 450 €.\n\nBest,\nKim", actual.Body)
}

func TestReplyUsesTheLearnedGreetingAndSignOff(t *testing.T) {
	toneProfile, err := loadProvider(t).DescribeTone(t.Context(), ai.ToneRequest{Samples: []string{"Hey Sam!\n\nIt is done.\n\nCheers,\nKim"}})
	require.NoError(t, err)

	actual := suggestFirstReply(t, ai.SuggestionRequest{ToneProfile: toneProfile, Instruction: "see you there"})

	assert.Equal(t, "Hey Alex!\n\nSee you there.\n\nCheers,\nKim", actual.Body)
}

func TestReplyIgnoresSalutationsOfAnotherLanguage(t *testing.T) {
	actual := suggestFirstReply(t, ai.SuggestionRequest{
		ToneProfile: "Greeting: Hey [name],\nSign-off: Cheers,",
		Thread:      newThread("Die Unterlagen sind auf dem Weg."),
	})

	assert.Equal(t, "Hallo Alex,\n\nvielen Dank für die Information.\n\nViele Grüße\nKim", actual.Body)
}
