package main

import (
	"context"
	"fmt"
	"sync"

	"golang.org/x/sync/errgroup"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

// maxInitialFailureCount ends a run early when no call succeeds, as with a wrong URL or key.
const maxInitialFailureCount = 10

type evaluator struct {
	provider    ai.Provider
	concurrency int
	isOutgoing  bool
}

// scoreExamples makes one call per example, with the server's own input building and validation.
func (scorer evaluator) scoreExamples(ctx context.Context, examples []example) (report, error) {
	var scores report
	var mutex sync.Mutex
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(scorer.concurrency)
	for _, expected := range examples {
		group.Go(func() error {
			actual, err := scorer.predictLabels(ctx, expected)
			mutex.Lock()
			defer mutex.Unlock()
			if err == nil {
				scores.recordResult(expected, actual)
				return nil
			}
			scores.failedCount++
			scores.lastFailure = err
			if scores.requestAccuracy.totalCount == 0 && scores.failedCount == min(maxInitialFailureCount, len(examples)) {
				return fmt.Errorf("the first %d model calls failed: %w", scores.failedCount, err)
			}
			return nil
		})
	}
	err := group.Wait()
	return scores, err
}

func (scorer evaluator) predictLabels(ctx context.Context, input example) (ai.TriageResult, error) {
	message := model.Message{Direction: model.DirectionIn, Subject: input.Subject, BodyText: *input.Text}
	if !scorer.isOutgoing {
		return scorer.provider.TriageThread(ctx, ai.TriageRequest{Thread: ai.BuildThread(input.Subject, []model.Message{message})})
	}
	message.Direction = model.DirectionOut
	questions, err := scorer.provider.DetectQuestion(ctx, ai.BuildThread(input.Subject, []model.Message{message}))
	return ai.TriageResult{Questions: questions}, err
}
