// Command evaluate scores the model that AI_BASE_URL and AI_MODEL name on a labelled JSONL file.
// docs/ai.md describes the file and the report.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"dunlin/server/internal/ai"
)

func main() {
	limit := flag.Int("limit", 0, "score only this many examples, spread evenly over the file (0 scores all)")
	isOutgoing := flag.Bool("outgoing", false, "use the prompt for sent mail instead of the triage prompt")
	flag.Parse()
	if err := runEvaluation(context.Background(), flag.Args(), *limit, *isOutgoing); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context, filePaths []string, limit int, isOutgoing bool) error {
	if len(filePaths) != 1 || limit < 0 {
		return errors.New("usage: evaluate [-limit COUNT] [-outgoing] FILE.jsonl")
	}
	content, err := os.ReadFile(filePaths[0])
	if err != nil {
		return err
	}
	examples, err := parseExamples(content)
	if err != nil {
		return fmt.Errorf("read %s: %w", filePaths[0], err)
	}
	config, err := env.ParseAs[ai.Config]()
	if err != nil {
		return err
	}
	client, err := ai.NewClient(config)
	if err != nil {
		return err
	}

	scorer := evaluator{provider: ai.WithValidation(client), concurrency: config.Concurrency, isOutgoing: isOutgoing}
	scores, err := scorer.scoreExamples(ctx, sampleExamples(examples, limit))
	if err != nil {
		return err
	}
	fmt.Print(scores.formatTable())
	return nil
}
