package standin

import (
	"context"
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"
)

const expiryInterval = 250 * time.Millisecond

// StartRedis runs an in-memory Redis on a free loopback port until ctx ends.
func StartRedis(ctx context.Context) (*miniredis.Miniredis, error) {
	server, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	go func() {
		defer server.Close()
		ticker := time.NewTicker(expiryInterval)
		defer ticker.Stop()
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.C:
				// miniredis expires keys only when it is told that time has passed.
				server.FastForward(expiryInterval)
			}
		}
	}()
	return server, nil
}
