package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/test/harness"
)

func TestReadinessFailsWithoutRedis(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.NewClient().RequireSuccess(http.MethodGet, "/readyz", nil)

	h.Redis.SetError("ERR unavailable")
	defer h.Redis.SetError("")

	assert.Equal(t, http.StatusServiceUnavailable, h.NewClient().Send(http.MethodGet, "/readyz", nil).Status)
}
