package main

import (
	"fmt"

	"dunlin/server/internal/ai"
)

// report scores the calls that succeeded, and counts the others apart.
type report struct {
	requestAccuracy, requestPrecision, requestRecall ratio
	categoryAccuracy, priorityAccuracy               ratio

	failedCount int
	lastFailure error
}

type ratio struct{ correctCount, totalCount int }

func (scores *report) recordResult(expected example, actual ai.TriageResult) {
	hasQuestions := len(actual.Questions) > 0
	isCorrect := hasQuestions == *expected.ContainsRequest
	scores.requestAccuracy.recordOutcome(isCorrect)
	if hasQuestions {
		scores.requestPrecision.recordOutcome(isCorrect)
	}
	if *expected.ContainsRequest {
		scores.requestRecall.recordOutcome(isCorrect)
	}
	if expected.Category != "" && actual.Category != "" {
		scores.categoryAccuracy.recordOutcome(string(expected.Category) == string(actual.Category))
	}
	if expected.Priority != "" && actual.Priority != "" {
		scores.priorityAccuracy.recordOutcome(string(expected.Priority) == string(actual.Priority))
	}
}

func (scores *report) formatTable() string {
	table := scores.requestAccuracy.formatRow("Request accuracy") +
		scores.requestPrecision.formatRow("Request precision") +
		scores.requestRecall.formatRow("Request recall") +
		scores.categoryAccuracy.formatRow("Category accuracy") +
		scores.priorityAccuracy.formatRow("Priority accuracy")
	if scores.failedCount > 0 {
		table += fmt.Sprintf("%d calls failed and are not scored. Last error: %v\n", scores.failedCount, scores.lastFailure)
	}
	return table
}

func (counts *ratio) recordOutcome(isCorrect bool) {
	counts.totalCount++
	if isCorrect {
		counts.correctCount++
	}
}

func (counts *ratio) formatRow(name string) string {
	if counts.totalCount == 0 {
		return ""
	}
	percentage := 100 * float64(counts.correctCount) / float64(counts.totalCount)
	return fmt.Sprintf("%-18s %5.1f%%  (%d of %d)\n", name, percentage, counts.correctCount, counts.totalCount)
}
