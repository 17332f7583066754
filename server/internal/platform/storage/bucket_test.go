package storage_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/platform/storage"
	"dunlin/server/test/testinfra"
)

// startScriptedBucket reproduces responses that the in-memory store does not give.
func startScriptedBucket(t *testing.T, handler http.HandlerFunc) *storage.Bucket {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return storage.NewBucket(storage.Config{Endpoint: server.URL, Bucket: "bucket", Region: "local", AccessKeyID: "id", SecretAccessKey: "secret"})
}

func respondWithError(status int, code string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = fmt.Fprintf(writer, "<Error><Code>%s</Code></Error>", code)
	}
}

func recordUploadHeader(t *testing.T) http.Header {
	headers := make(chan http.Header, 1)
	bucket := startScriptedBucket(t, func(_ http.ResponseWriter, request *http.Request) { headers <- request.Header })
	require.NoError(t, bucket.PutObject(t.Context(), "key", strings.NewReader("content")))
	return <-headers
}

func TestDeleteObjectAcceptsNoSuchKey(t *testing.T) {
	t.Parallel()
	bucket := startScriptedBucket(t, respondWithError(http.StatusNotFound, "NoSuchKey"))

	assert.NoError(t, bucket.DeleteObject(t.Context(), "key"))
}

func TestDeleteObjectReportsNoSuchBucket(t *testing.T) {
	t.Parallel()
	bucket := startScriptedBucket(t, respondWithError(http.StatusNotFound, "NoSuchBucket"))

	assert.ErrorContains(t, bucket.DeleteObject(t.Context(), "key"), "NoSuchBucket")
}

func TestAcceptEncodingIsSentUnsigned(t *testing.T) {
	t.Parallel()
	header := recordUploadHeader(t)

	assert.Equal(t, "identity", header.Get("Accept-Encoding"))
	assert.Contains(t, header.Get("Authorization"), "SignedHeaders=")
	assert.NotContains(t, header.Get("Authorization"), "accept-encoding")
}

func TestUploadHasNoChecksumHeader(t *testing.T) {
	t.Parallel()
	for name := range recordUploadHeader(t) {
		assert.NotContains(t, name, "Checksum")
	}
}

func TestThrottledUploadIsRepeatedWithItsWholeBody(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int32
	bucket := startScriptedBucket(t, func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		assert.Equal(t, "content", string(body))
		if requestCount.Add(1) == 1 {
			respondWithError(http.StatusServiceUnavailable, "SlowDown")(writer, request)
		}
	})

	require.NoError(t, bucket.PutObject(t.Context(), "key", strings.NewReader("content")))

	assert.EqualValues(t, 2, requestCount.Load())
}

func TestReadObjectReportsATruncatedBody(t *testing.T) {
	t.Parallel()
	bucket := startScriptedBucket(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "10")
		_, _ = io.WriteString(writer, "01234")
	})

	_, err := bucket.ReadObject(t.Context(), "key")

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestDeletePrefixDeletesEveryPageAndNoOtherKey(t *testing.T) {
	t.Parallel()
	const maxKeysPerPage = 1000
	bucket := storage.NewBucket(testinfra.StartS3(t))
	require.NoError(t, bucket.PutObject(t.Context(), "kept/0", strings.NewReader("content")))
	for index := range maxKeysPerPage + 1 {
		require.NoError(t, bucket.PutObject(t.Context(), fmt.Sprint("deleted/", index), strings.NewReader("content")))
	}

	require.NoError(t, bucket.DeletePrefix(t.Context(), "deleted/"))

	keys, err := bucket.ListKeys(t.Context(), "")
	require.NoError(t, err)
	assert.Equal(t, []string{"kept/0"}, keys)
}
