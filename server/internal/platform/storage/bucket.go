// Package storage keeps attachments in the deployer's S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

const (
	responseHeaderTimeout = 20 * time.Second
	transferTimeout       = 5 * time.Minute
	deleteConcurrency     = 8
)

// Config locates a path-style bucket.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"AWS_REGION,notEmpty"`
	AccessKeyID     string `env:"AWS_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"AWS_SECRET_ACCESS_KEY,notEmpty"`
}

// GetMailboxPrefix returns the key prefix of the attachments of a mailbox's messages.
func GetMailboxPrefix(mailboxID uuid.UUID) string { return "mailboxes/" + mailboxID.String() + "/" }

// GetUserPrefix returns the key prefix of the uploads for a user's drafts.
func GetUserPrefix(userID uuid.UUID) string { return "users/" + userID.String() + "/" }

// Bucket reads and writes objects.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket uses static credentials, because the SDK's default chain dials the cloud metadata address.
func NewBucket(config Config) *Bucket {
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}, nil
		}),
		UsePathStyle: true,
		HTTPSignerV4: newRequestSigner(),
		// Many S3-compatible stores reject the SDK's default checksum headers.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
	})
	return &Bucket{client: client, name: config.Bucket}
}

// PutObject takes a seekable body so that the SDK can retry the upload.
func (bucket *Bucket) PutObject(ctx context.Context, key string, body io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	if _, err := bucket.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &bucket.name, Key: &key, Body: body}); err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// OpenObject streams an object; the caller closes the reader.
func (bucket *Bucket) OpenObject(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := bucket.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &bucket.name, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("get object %q: %w", key, err)
	}
	return output.Body, nil
}

// ReadObject returns a whole object.
func (bucket *Bucket) ReadObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	body, err := bucket.OpenObject(ctx, key)
	if err != nil {
		return nil, err
	}
	defer body.Close()
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, fmt.Errorf("read object %q: %w", key, err)
	}
	return content, nil
}

// DeleteObject succeeds when the object does not exist.
func (bucket *Bucket) DeleteObject(ctx context.Context, key string) error {
	_, err := bucket.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &bucket.name, Key: &key})
	// Amazon S3 answers 204 for a missing object, whereas Google Cloud Storage answers 404.
	if apiError, ok := errors.AsType[smithy.APIError](err); ok && apiError.ErrorCode() == "NoSuchKey" {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}

// ListKeys returns the keys that start with prefix.
func (bucket *Bucket) ListKeys(ctx context.Context, prefix string) ([]string, error) {
	var keys []string
	paginator := s3.NewListObjectsV2Paginator(bucket.client, &s3.ListObjectsV2Input{Bucket: &bucket.name, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list objects with prefix %q: %w", prefix, err)
		}
		for _, object := range page.Contents {
			keys = append(keys, aws.ToString(object.Key))
		}
	}
	return keys, nil
}

// DeletePrefix deletes the objects one by one, because stores disagree on the checksum that
// DeleteObjects requires.
func (bucket *Bucket) DeletePrefix(ctx context.Context, prefix string) error {
	keys, err := bucket.ListKeys(ctx, prefix)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(deleteConcurrency)
	for _, key := range keys {
		group.Go(func() error { return bucket.DeleteObject(ctx, key) })
	}
	return group.Wait()
}
