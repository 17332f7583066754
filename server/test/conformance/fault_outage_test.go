//go:build conformance

package conformance

import (
	"cmp"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/test/deployment"
	"dunlin/server/test/tcpproxy"
	"dunlin/server/test/testinfra"
)

const shortModelTimeout = "5s"

type outage struct {
	fault        http.HandlerFunc
	requestCount int
}

func TestEmptiedRedisLosesNoWork(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	// The only triage worker hangs, so the other tasks are waiting in Redis when it is emptied.
	f.Environment["TRIAGE_CONCURRENCY"], f.Environment["AI_TIMEOUT"] = "1", shortModelTimeout
	f.modelProxy.InjectFault(deployment.WithholdResponse, 1)
	f.startServerWithMailbox()
	f.deliverEmails(5)
	f.waitForMessages(5)
	options, err := redis.ParseURL(f.Environment["REDIS_URL"])
	require.NoError(t, err)
	redisClient := redis.NewClient(options)
	defer redisClient.Close()

	require.NoError(t, redisClient.FlushAll(t.Context()).Err())
	f.deliverEmails(1)

	f.assertProcessedOnce(6)
}

func TestMailThatArrivesDuringPostgreSQLOutageIsStored(t *testing.T) {
	t.Parallel()
	f := newFaultFixture(t)
	databaseURL, err := url.Parse(f.Environment["DATABASE_URL"])
	require.NoError(t, err)
	proxy := tcpproxy.Start(t, net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432")))
	databaseURL.Host = proxy.Address.String()
	f.Environment["DATABASE_URL"] = databaseURL.String()
	f.startServerWithMailbox()
	f.deliverEmails(1)
	f.assertProcessedOnce(1)

	proxy.SetMode(tcpproxy.Down)
	f.deliverEmails(2)
	testinfra.WaitUntil(t, "the sync fails", func() bool { return strings.Contains(f.process.ReadLog(), "task failed") })
	require.Equal(t, http.StatusServiceUnavailable, f.client.Send(http.MethodGet, "/readyz", nil).Status)
	require.NotEqual(t, http.StatusUnauthorized, f.client.Send(http.MethodGet, "/me", nil).Status, "status 401 signs the user out")
	proxy.SetMode(tcpproxy.Up)

	f.assertProcessedOnce(3)
}

func TestAttachmentThatArrivesDuringS3OutageIsStored(t *testing.T) {
	t.Parallel()
	// Four failures outlast the S3 client's own three attempts.
	for name, testCase := range map[string]outage{"down": {deployment.DropConnection, 4}, "hanging": {deployment.WithholdResponse, 1}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFaultFixture(t)
			f.startServerWithMailbox()
			f.s3Proxy.InjectFault(testCase.fault, testCase.requestCount)

			f.deliverAttachment()

			f.assertProcessedOnce(1)
			f.assertAttachmentIsIntact()
			assert.True(t, f.s3Proxy.HasAppliedFaults())
		})
	}
}

func TestMailThatArrivesDuringModelOutageIsTriaged(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]outage{"down": {deployment.DropConnection, 2}, "hanging": {deployment.WithholdResponse, 1}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFaultFixture(t)
			f.Environment["AI_TIMEOUT"] = shortModelTimeout
			f.startServerWithMailbox()
			f.modelProxy.InjectFault(testCase.fault, testCase.requestCount)

			f.deliverEmails(1)

			f.assertProcessedOnce(1)
			assert.True(t, f.modelProxy.HasAppliedFaults())
		})
	}
}
