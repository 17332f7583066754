package standin

import (
	"context"
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"dunlin/server/internal/platform/storage"
)

const bucketName = "dunlin"

// NewDiskS3Backend stores objects in dataDirectory, which it creates when it is missing.
func NewDiskS3Backend(dataDirectory string) (gofakes3.Backend, error) {
	fileSystem, err := s3afero.FsPath(dataDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open S3 directory %q: %w", dataDirectory, err)
	}
	return s3afero.MultiBucket(fileSystem)
}

// StartS3 serves one bucket of backend on a free loopback port until ctx ends.
func StartS3(ctx context.Context, backend gofakes3.Backend) (storage.Config, error) {
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return storage.Config{}, fmt.Errorf("create bucket %q: %w", bucketName, err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	context.AfterFunc(ctx, server.Close)
	return storage.Config{
		Endpoint:        server.URL,
		Bucket:          bucketName,
		Region:          "local",
		AccessKeyID:     "local",
		SecretAccessKey: "local",
	}, nil
}
